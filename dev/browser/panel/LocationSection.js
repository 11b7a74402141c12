import { useEffect, useState } from 'react';
import { fullName } from '../../../rules/gauges/names/index.js';
import { setSwitches, useSwitches } from '../switches.js';
import { askServer } from './askServer.js';
import { Choice, Section } from './controls.js';

const CHOICES = {
  browser: 'The browser’s own',
  gauge: 'At the open gauge',
  creek: 'On an ungauged creek',
  inland: '200 m from any water',
  denied: 'Denied',
};

const SETTINGS_NOTE = 'A phone would open its Settings now. Choose here, or allow location in the browser.';

const needsSpot = (choice) => choice !== 'browser' && choice !== 'denied';

const describeSpot = (location, spot) =>
  needsSpot(location) && `${location === 'gauge' ? 'At' : 'Near'} ${fullName(spot.gaugeName)}.`;

/** A spot follows the gauge that was opened last. Until one is, the server chooses. */
export function LocationSection({ openSiteId }) {
  const { location, spot, settingsAsked } = useSwitches();
  const [choice, setChoice] = useState(location);
  const [siteId, setSiteId] = useState(spot?.siteId ?? '');
  const [problem, setProblem] = useState(null);

  if (openSiteId && openSiteId !== siteId) setSiteId(openSiteId);

  useEffect(() => {
    if (!needsSpot(choice)) return;
    let wanted = true;
    askServer(`spot?${new URLSearchParams({ kind: choice, siteId })}`).then(
      (found) => {
        if (!wanted) return;
        setProblem(null);
        setSwitches({ location: choice, spot: found });
      },
      (error) => wanted && setProblem(`${error.message} The location has not changed.`),
    );
    return () => {
      wanted = false;
    };
  }, [choice, siteId]);

  function choose(next) {
    setChoice(next);
    setProblem(null);
    setSwitches({ settingsAsked: false, ...(!needsSpot(next) && { location: next }) });
  }

  return (
    <Section
      title="Location"
      note={describeSpot(location, spot)}
      problem={settingsAsked ? SETTINGS_NOTE : problem}
    >
      {Object.entries(CHOICES).map(([value, label]) => (
        <Choice
          key={value}
          group="location"
          label={label}
          chosen={choice === value}
          onChoose={() => choose(value)}
        />
      ))}
    </Section>
  );
}
