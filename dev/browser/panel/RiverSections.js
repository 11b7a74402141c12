import { useState } from 'react';
import { isNight } from '../../../rules/notifications/firing.js';
import { setSwitches, useSwitches } from '../switches.js';
import { askServer } from './askServer.js';
import { Section, Switch } from './controls.js';

function Controls({ siteId }) {
  const [{ note, problem, isBusy }, setOutcome] = useState({});

  async function change(changes) {
    setOutcome({ isBusy: true, note: 'The server is reading the feed…' });
    setOutcome(await askServer(`rivers/${siteId}`, changes).catch(({ message }) => ({ problem: message })));
    // The app looks again as it would at a push, so that the change shows even without one.
    setSwitches({ news: { siteId, at: Date.now() } });
  }

  const button = (title, changes) => (
    <button disabled={isBusy} onClick={() => change(changes)}>
      {title}
    </button>
  );

  return (
    <Section title="The open gauge" note={note} problem={problem}>
      <div className="dev-row">
        {button('Move up', { move: 'up' })}
        {button('Move down', { move: 'down' })}
      </div>
      <form className="dev-row" action={(form) => void change({ to: form.get('to') })}>
        <input
          type="text"
          name="to"
          aria-label="Reading, in cfs or feet"
          placeholder="cfs or feet"
          required
        />
        <button disabled={isBusy}>Move there</button>
      </form>
      <div className="dev-row">
        {button('Issue a warning', { warning: true })}
        {button('End it', { warning: false })}
      </div>
      <a className="dev-row" href={`/gauge/${siteId}?page`} target="_blank" rel="noreferrer">
        Its page, without the app
      </a>
    </Section>
  );
}

/** Changes the open sample river, so that a notification can be seen to arrive. */
export function RiverSections({ siteId }) {
  const { pushPermission, isNoon } = useSwitches();
  const [isNightHere] = useState(() => isNight(Date.now()));
  const hint = siteId
    ? 'A range is told once in 20 hours, unless you change it.'
    : 'Open a gauge to move it.';

  return (
    <>
      {siteId && <Controls key={siteId} siteId={siteId} />}
      <Section
        title="Notifications"
        note={isNightHere && !isNoon ? 'It is night, so a range waits until 7 AM.' : hint}
      >
        <Switch
          label="Permission refused"
          on={pushPermission === 'denied'}
          onChange={(on) => setSwitches({ pushPermission: on ? 'denied' : 'granted', settingsAsked: false })}
        />
        {(isNightHere || isNoon) && (
          <Switch
            label="Send as if it were noon"
            on={isNoon}
            onChange={(on) => setSwitches({ isNoon: on })}
          />
        )}
      </Section>
    </>
  );
}
