import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

// The greeting names Metro's own port, which is not the one to open.
const GREETING =
  /^(Starting|Waiting on|Logs for your project|Networking has been disabled|Skipping dependency|$)/;

// React and React Native print these at every page load.
const PAGE_LOAD_CHATTER = /React DevTools|Running application|"rootTag"|^Development-level|^Performance opt/;

// Leaflet's style sheet names three icons that the app never shows, and Metro quotes each one.
const LEAFLET_ICON_WARNING = /Importing local resources in CSS.*leaflet\.css/;
const QUOTED_SOURCE = /^\|[\s>\d]*(\||$)/;

/** Prints what Metro says, less what would mislead. */
export function printMetroOutput(stream) {
  let inIconWarning = false;
  createInterface({ input: stream }).on('line', (line) => {
    const text = stripVTControlCharacters(line);
    inIconWarning = LEAFLET_ICON_WARNING.test(text) || (inIconWarning && QUOTED_SOURCE.test(text));
    if (!inIconWarning && !GREETING.test(text) && !PAGE_LOAD_CHATTER.test(text)) console.log(line);
  });
}
