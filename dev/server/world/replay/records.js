// A folder's daily means, annual peaks and crests. Each file may be left out.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dayOf } from '../../../../rules/history/days.js';
import { DAY } from '../../../../rules/time.js';
import { toIsoSeconds } from '../../feeds/shared/format.js';
import { append } from '../lists.js';
import { number, orBlank, utcTime } from './fields.js';
import { localDate } from './medians.js';
import { readTable } from './table.js';

const QUALIFIER_BY_CODE = {
  1: 'MAXDAILYMEAN',
  2: 'ESTIMATED',
  4: 'LESSTHAN',
  6: 'REGULATED',
  7: 'HISTORIC',
  8: 'GREATERTHAN',
};

/** USGS writes 00 for a month or day that it does not know. */
function date(text) {
  const known = text.replace(/(-00)+$/, '');
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || Number.isNaN(dayOf(known)))
    throw new Error('Expected a date such as 2025-12-15.');
  return known;
}

const FILES = {
  daily: ['daily.csv.gz', { date, value: orBlank(number) }],
  peaks: ['peaks.csv', { date, cfs: orBlank(number), height_ft: orBlank(number), codes: String }],
  crests: [
    'crests.csv',
    {
      occurredtime: utcTime,
      stage: number,
      flow: number,
      preliminary: String,
      olddatum: (text) => /^true$/i.test(text),
    },
  ],
};

/** `{daily, peaks, crests}`, each a Map from site to its rows. */
export async function loadRecords(dir, { listedSite, wantedIds }) {
  const tables = {};
  for (const [name, [file, fields]] of Object.entries(FILES)) {
    tables[name] = new Map();
    if (!existsSync(join(dir, file))) continue;
    const options = { fields: { site_no: listedSite, ...fields }, wantedIds };
    await readTable(join(dir, file), options, (row) => append(tables[name], row.site_no, row));
  }
  return tables;
}

/** A site's record as it stood when the recording ended. Daily means move with it; floods keep their dates. */
export function replayedRecord(tables, siteId, { timeZone, recordedEnd, shiftMs }) {
  const lastDay = localDate(recordedEnd, timeZone) / DAY;
  const shiftDays = localDate(recordedEnd + shiftMs, timeZone) / DAY - lastDay;
  const [daily, peaks, crests] = Object.keys(FILES).map((name) => tables[name].get(siteId) ?? []);
  const means = new Map(
    daily.filter((row) => dayOf(row.date) < lastDay).map((row) => [dayOf(row.date) + shiftDays, row.value]),
  );
  return {
    firstDay: means.size > 0 ? [...means.keys()].reduce((a, b) => Math.min(a, b)) : null,
    meanOn: (day) => means.get(day),
    peaks: () =>
      peaks
        .filter((row) => dayOf(row.date) < lastDay)
        .map((row) => ({
          date: row.date,
          cfs: row.cfs,
          heightFt: row.height_ft,
          qualifiers: row.codes.split(',').flatMap((code) => QUALIFIER_BY_CODE[code] ?? []),
        })),
    crests: () =>
      crests
        .filter((row) => row.occurredtime < recordedEnd)
        .map(({ site_no: _, occurredtime, ...crest }) => ({
          occurredTime: toIsoSeconds(occurredtime, 'Z'),
          ...crest,
        })),
  };
}
