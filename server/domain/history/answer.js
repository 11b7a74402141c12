// A gauge's past as it is sent.
import { dateOf, dayAt } from '../../../rules/history/days.js';
import { toIso } from '../../../rules/time.js';
import { hasValue } from '../../feeds/noaa/points.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { threadedInBulk } from '../../lib/threads.js';
import { zoneNamed } from '../../lib/zones.js';
import { heightUnder } from '../gauges/twinIds.js';

/** NOAA gives midnight UTC where it knows only the date, and may give the 1st where it knows less. */
function dateOfCrest({ date, at }, timeZone) {
  if (at === null) return date.replace(/(-01)+$/, '');
  return timeZone ? dateOf(dayAt(at, zoneNamed(timeZone))) : date;
}

function noaaParts(noaa, { timeZone }) {
  if (!noaa) return { crests: [], impacts: [] };
  const levelOf = ({ flowCfs, heightFt }) => ({ flow: flowCfs, height: noaa.sharesDatum ? heightFt : null });
  const toFlood = (crest) => ({
    date: dateOfCrest(crest, timeZone),
    ...levelOf(crest),
    caveat: null,
    otherDatum: crest.oldDatum,
  });
  return {
    crests: noaa.crests.map(toFlood).filter(hasValue),
    impacts: noaa.impacts
      .map((impact) => ({ ...levelOf(impact), statement: impact.statement }))
      .filter(hasValue),
  };
}

/** The days are the first record's, and the peaks those of the first that has any. */
function recordParts(records, gauge) {
  const { startDay, flowText = '[]' } = records[0] ?? {};
  const flow = JSON.parse(flowText);
  const published = records.find((record) => record.peaks.length > 0)?.peaks ?? [];
  // A peak's height is a stage, which cannot be set beside an elevation.
  const heightOf = ({ height }) =>
    gauge.heightIsElevation ? null : heightUnder(gauge.siteId, gauge, height);
  const peaks = published.map((peak) => ({ ...peak, height: heightOf(peak) })).filter(hasValue);
  const first = flow.findIndex((mean) => mean !== null);
  return first < 0
    ? { start: null, flow: [], peaks }
    : { start: dateOf(startDay + first), flow: flow.slice(first), peaks };
}

export function toHistory({ gauge, records, noaa, fetchedAt }) {
  const parts = { ...recordParts(records, gauge), ...noaaParts(noaa, gauge) };
  return { siteId: gauge.siteId, ...parts, fetchedAt: toIso(fetchedAt) };
}

export const packHistory = threadedInBulk(import.meta.url, function packHistory(stored) {
  // The usual level takes four times as long on a record, and saves a tenth.
  return packAnswer(toHistory(stored), { level: 4 });
});
