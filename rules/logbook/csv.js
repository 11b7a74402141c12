import Papa from 'papaparse';
import { fullName } from '../gauges/names/index.js';
import { formatWeather } from '../reports/weather.js';
import { chosenWords } from '../reports/words.js';
import { wallClock } from '../timeText.js';
import { measureParts, MEASURES } from '../units.js';
import { kindWords } from './text.js';
import { zoneOf } from './zones.js';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses a formula that has a line break after it or a space before it.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

const localIso = (entry) => wallClock(Date.parse(entry.at), zoneOf(entry)).toISOString();

/** "2027-01-07" in the phone's zone. */
export const localDate = (time) => wallClock(time).toISOString().slice(0, 10);

// A spreadsheet drops the zero of 01646500, quoted or not. USGS's own long form of the id stays text.
const siteText = (siteId) => (/^\d/.test(siteId) ? `USGS-${siteId}` : siteId);

function measureColumn(title, param, field, units) {
  const asShown = (value) => Number(measureParts(param, value, units).number.replaceAll(',', ''));
  return [
    `${title} (${MEASURES[param].unit(units)})`,
    (entry) => (entry[field] === null ? null : asShown(entry[field])),
  ];
}

// The word keeps "-5°C, snow" from starting like a formula.
const weatherText = (weather, units) => `Air ${formatWeather(weather, units)}`;

const columnsIn = (units) => [
  ['Date', (entry) => localIso(entry).slice(0, 10)],
  ['Time', (entry) => localIso(entry).slice(11, 16)],
  ['Place', ({ siteId, gaugeName }) => (siteId && gaugeName ? fullName(gaugeName) : gaugeName)],
  ['Site', ({ siteId }) => siteId && siteText(siteId)],
  measureColumn('Flow', 'flow', 'cfs', units),
  measureColumn('Gage height', 'height', 'heightFt', units),
  ['Rating', ({ rating }) => rating],
  ['Note', ({ note }) => note],
  ['Water', ({ words }) => chosenWords(words).join(', ')],
  ['Weather (by Open-Meteo)', ({ weather }) => weather && weatherText(weather, units)],
  ['Kind', kindWords],
  ['Time (UTC)', ({ at }) => at],
  measureColumn('Water temperature', 'temperature', 'waterTempC', units),
  measureColumn('Turbidity', 'turbidity', 'turbidityFnu', units),
  ['Flow is a daily mean', ({ cfsIsDailyMean }) => (cfsIsDailyMean ? 'yes' : null)],
];

/** The logbook for a spreadsheet, in the user's units and each gauge's zone. */
export function writeCsv(entries, units) {
  const columns = columnsIn(units);
  const titles = columns.map(([title]) => title);
  const rows = entries.map((entry) => columns.map(([, valueOf]) => valueOf(entry)));
  const options = { escapeFormulae: FORMULA, quotes: (value) => typeof value === 'string' };
  return BYTE_ORDER_MARK + Papa.unparse([titles, ...rows], options);
}
