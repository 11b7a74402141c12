import { useEffect, useState } from 'react';
import { askServer } from './askServer.js';
import { Section, Switch } from './controls.js';

/** These switches live in the dev server, so they hold for every browser and phone that uses it. */
export function ServerSections() {
  const [switches, setSwitches] = useState({});
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    askServer('switches').then(setSwitches, (error) => setProblem(error.message));
  }, []);

  async function change(name, on) {
    const show = (shown) => setSwitches((others) => ({ ...others, [name]: shown }));
    show(on);
    setProblem(null);
    try {
      await askServer('switches', { [name]: on });
    } catch (error) {
      show(!on);
      setProblem(error.message);
    }
  }

  const bind = (name) => ({ on: switches[name] ?? false, onChange: (on) => change(name, on) });

  return (
    <>
      <Section title="Reports">
        <Switch label="In-memory server" {...bind('memoryReports')} />
        <Switch label="Refuses posts with 429" disabled={!switches.memoryReports} {...bind('rateLimited')} />
        <Switch label="Answers too slowly" disabled={!switches.memoryReports} {...bind('delayed')} />
      </Section>
      <Section title="Weather" problem={problem}>
        <Switch label="Weather fails" {...bind('weatherFails')} />
      </Section>
    </>
  );
}
