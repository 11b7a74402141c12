import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import { writeCsv } from '../../../rules/logbook/csv.js';
import { NO_WORDS } from '../../../rules/reports/words.js';
import { US_UNITS } from '../../../rules/units.js';
import { entryWith, POTOMAC } from '../../support/entries.js';
import { anyLogbook, SEEDED } from './arbitraries.js';

process.env.TZ = 'America/New_York';

const rowsOf = (entries, units = US_UNITS) =>
  Papa.parse(writeCsv(entries, units), { header: true, delimiter: ',', newline: '\r\n' }).data;

const REPORT = entryWith({
  ...POTOMAC,
  gaugeName: 'POTOMAC R AT LITTLE FALLS, MD',
  kind: 'report',
  sharing: 'shared',
  at: '2027-01-03T02:15:00.000Z',
  cfs: 8120,
  heightFt: -0.4,
  rating: 4,
  note: 'One "keeper" 🎣,\ncold',
  words: { ...NO_WORDS, clarity: 'clear', debris: true },
  weather: { tempC: -20, condition: 'snow', windKph: 16, precipMm: 1 },
});

test('the file is UTF-8 for Excel, in local time, with plain numbers and a site that stays text', () => {
  assert.deepEqual(
    writeCsv(
      [REPORT, entryWith({ cfs: 0, waterTempC: 12.5, turbidityFnu: 3.1, cfsIsDailyMean: true })],
      US_UNITS,
    ).split('\r\n'),
    [
      '\uFEFF"Date","Time","Place","Site","Flow (cfs)","Gage height (ft)","Rating","Note","Water",' +
        '"Weather (by Open-Meteo)","Kind","Time (UTC)","Water temperature (°F)","Turbidity (FNU)","Flow is a daily mean"',
      '"2027-01-02","21:15","Potomac River at Little Falls, MD","USGS-01646500",8120,-0.4,4,' +
        '"One ""keeper"" 🎣,\ncold","clear, debris","Air -4°F, snow, wind 10 mph","shared report","2027-01-03T02:15:00.000Z",,,',
      '"2026-05-02","10:00",,,0,,,"","",,"visit","2026-05-02T14:00:00.000Z",54.5,3.1,"yes"',
    ],
  );
});

test('numbers and their headings follow the units together', () => {
  const [row] = rowsOf([REPORT], { flowUnit: 'cms', heightUnit: 'm' });
  assert.equal(row['Flow (m³/s)'], '230');
  assert.equal(row['Gage height (m)'], '-0.12');
});

test('a note that looks like a formula stays text', () => {
  for (const note of ['=1+1', '=SUM(A1)\nmore', '+2 fish', '- cold\n- clear', '@dawn', ' =1', '\t=1']) {
    assert.equal(rowsOf([entryWith({ note })])[0].Note, `'${note}`);
  }
});

test('any logbook gives one row an entry, with its whole note and no formula', () => {
  const property = fc.property(anyLogbook, (entries) => {
    const rows = rowsOf(entries);
    assert.equal(rows.length, entries.length);
    entries.forEach(({ note, cfs, siteId }, index) => {
      const row = rows[index];
      assert.equal(Object.keys(row).length, 15);
      assert.ok([note, `'${note}`].includes(row.Note));
      assert.doesNotMatch(row.Note.trimStart(), /^[=+\-@]/);
      assert.equal(row['Flow (cfs)'], String(cfs ?? ''));
      assert.equal(row.Site.replace('USGS-', ''), siteId ?? '');
    });
  });
  fc.assert(property, SEEDED);
});
