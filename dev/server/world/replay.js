import { statSync } from 'node:fs';
import { join } from 'node:path';
import { floorTo, QUARTER_HOUR } from '../../../rules/time.js';
import { touchesBox } from './boxes.js';
import { loadFloodStages } from './replay/floodStages.js';
import { loadFlowlines } from './replay/flowlines.js';
import { loadMedians, replayedNormals } from './replay/medians.js';
import { connectLines } from './replay/network.js';
import { loadReadings } from './replay/readings.js';
import { loadRecords, replayedRecord } from './replay/records.js';
import { loadSites } from './replay/sites.js';
import { ReplayError } from './replay/table.js';
import { sitesAbove } from './replay/upstream.js';

export { ReplayError };

const toReach = ({ id, down, name, order, levelPath, drainageSqMi, coords }) => ({
  id,
  nextId: down?.id,
  name,
  order,
  levelPath,
  drainageSqMi: Math.round(drainageSqMi * 100) / 100,
  widthM: Math.ceil(3 * Math.sqrt(drainageSqMi)),
  coords,
});

async function loadFolder(dir, { siteFilter, until }) {
  if (!statSync(dir, { throwIfNoEntry: false })?.isDirectory()) {
    throw new ReplayError(`${dir} is not a folder. A replay needs one with sites.csv and readings.csv.gz.`);
  }
  const { sites, listedSite } = await loadSites(join(dir, 'sites.csv'));
  const daysBySite = await loadMedians(join(dir, 'medians.csv'), listedSite);
  const noaaBySite = await loadFloodStages(join(dir, 'flood-stages.csv'), listedSite);
  const lines = await loadFlowlines(join(dir, 'flowlines.geojson'));
  connectLines(lines, (siteId) => siteId && sites.find((site) => site.siteId === siteId));

  const wantedIds = new Set(sites.filter(siteFilter).map(({ siteId }) => siteId));
  const seriesBySite = await loadReadings(join(dir, 'readings.csv.gz'), { listedSite, wantedIds, until });
  if (seriesBySite.size === 0) {
    const when = until === Infinity ? '' : ` up to ${new Date(until).toISOString()}`;
    throw new ReplayError(`${dir} has no readings${when} for any site with a position.`);
  }
  const records = await loadRecords(dir, { listedSite, wantedIds });
  return { listed: sites, daysBySite, noaaBySite, lines, seriesBySite, records };
}

/**
 * A folder of recorded readings, moved later by `shiftMs`, a whole number of quarter-hours, to end at
 * `nowMs`. `until` ends the recording early, at that recorded time, and `siteFilter` keeps only some sites.
 * Throws a ReplayError for a fault in the folder.
 */
export async function loadReplayWorld(dir, nowMs, { siteFilter = () => true, until = Infinity } = {}) {
  const { listed, daysBySite, noaaBySite, lines, seriesBySite, records } = await loadFolder(dir, {
    siteFilter,
    until,
  });
  const lastTimes = [...seriesBySite.values()].flatMap(Object.values).map(({ times }) => times.at(-1));
  const recordedEnd = lastTimes.reduce((a, b) => Math.max(a, b));
  const shiftMs = floorTo(nowMs - recordedEnd, QUARTER_HOUR);

  const lineBySite = new Map(lines.map((line) => [line.siteId, line]));
  const sites = listed
    .filter(({ siteId }) => seriesBySite.has(siteId))
    .map((site) => ({
      ...site,
      params: Object.keys(seriesBySite.get(site.siteId)).sort(),
      levelPath: lineBySite.get(site.siteId)?.levelPath ?? null,
      noaa: noaaBySite.get(site.siteId) ?? null,
    }));
  const siteById = new Map(sites.map((site) => [site.siteId, site]));
  const reaches = lines.map(toReach);

  return {
    shiftMs,
    sites,
    noaaOnlySites: [],
    site: (siteId) => siteById.get(siteId) ?? null,

    readings(siteId, param, fromMs, toMs) {
      const series = seriesBySite.get(siteId)?.[param];
      if (!series) return [];
      const first = series.countUpTo(fromMs - shiftMs - 1);
      const length = series.countUpTo(toMs - shiftMs) - first;
      return Array.from({ length }, (_, i) => series.reading(first + i, shiftMs));
    },

    latest(siteId, param, atMs) {
      const series = seriesBySite.get(siteId)?.[param];
      const count = series?.countUpTo(atMs - shiftMs);
      return count ? series.reading(count - 1, shiftMs) : null;
    },

    normals(siteId, month, day) {
      if (!siteById.has(siteId) || !daysBySite.has(siteId)) return null;
      const { timeZone } = siteById.get(siteId);
      return replayedNormals(daysBySite.get(siteId), { month, day }, { timeZone, recordedEnd, shiftMs });
    },

    record(siteId) {
      if (!siteById.has(siteId)) return null;
      return replayedRecord(records, siteId, {
        timeZone: siteById.get(siteId).timeZone,
        recordedEnd,
        shiftMs,
      });
    },

    reaches: (box, minOrder = 1) =>
      reaches.filter(({ order, coords }) => order >= minOrder && touchesBox(coords, box)),
    upstream: (siteId) =>
      siteById.has(siteId)
        ? sitesAbove(siteById.get(siteId), sites, lineBySite).map((site) => site.siteId)
        : [],
    // A folder records neither.
    banks: () => [],
    rainMm: () => 0,
  };
}
