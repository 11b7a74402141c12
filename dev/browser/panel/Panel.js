import { pageSettings } from '../pageSettings.js';
import { setSwitches, useSwitches } from '../switches.js';
import { Section, Switch } from './controls.js';
import { LocationSection } from './LocationSection.js';
import { RiverSections } from './RiverSections.js';
import { ServerSections } from './ServerSections.js';

export function Panel({ appPath, onClose }) {
  const offline = useSwitches((switches) => switches.offline);
  const openSiteId = appPath.match(/(?:^\/gauge\/|siteId=)([\w-]+)/)?.[1];
  return (
    <section className="dev-panel" aria-label="Dev panel">
      <header>
        <div>
          <h1>Dev panel</h1>
          <p>{pageSettings.panel.title}</p>
        </div>
        {onClose && <button onClick={onClose}>Done</button>}
      </header>
      <RiverSections siteId={openSiteId} />
      <LocationSection openSiteId={openSiteId} />
      <Section title="Connection">
        <Switch label="Offline" on={offline} onChange={(on) => setSwitches({ offline: on })} />
      </Section>
      <ServerSections />
    </section>
  );
}
