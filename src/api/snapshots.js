// A snapshot is a gauge's reading at the moment of a logbook entry.
import { useQuery } from '@tanstack/react-query';
import {
  betterSnapshot,
  gainsOf,
  hasReading,
  isSameMoment,
  NO_SNAPSHOT,
  snapshotAt,
  wantsSnapshot,
  windowsAround,
  withDailyMean,
} from '../../rules/logbook/snapshot.js';
import { zoneOf } from '../../rules/logbook/zones.js';
import { DAY, QUARTER_HOUR } from '../../rules/time.js';
import { useOffline } from './device/connection.js';
import { backoffMs, isRetryable, logFault } from './failures.js';
import { seriesResource, useGauges } from './gauges.js';
import { historyResource } from './history.js';
import { loadResource, readHeld } from './resource.js';
import { useCore } from './services/context.js';
import { PRIORITY } from './sync/queue.js';

// The server allows an address only so many past weeks an hour, and some are for the user to look at.
const LOOKUPS_PER_QUARTER_HOUR = 10;
const GIVE_UP_AFTER = 90 * DAY;

const resourcesFor = ({ clock }, { siteId, at }) =>
  windowsAround(at, clock.now()).map((window) => seriesResource(siteId, window));

async function savedCharts(core, moment) {
  const resources = [seriesResource(moment.siteId), ...resourcesFor(core, moment)];
  const held = await Promise.all(resources.map((resource) => readHeld(core, resource)));
  return held.flatMap((copy) => copy?.value ?? []);
}

async function lookUpReadings(core, moment, { gauge, background }) {
  const charts = await savedCharts(core, moment);
  try {
    for (const resource of resourcesFor(core, moment)) {
      if (snapshotAt(moment, charts).snapshotFinal) break;
      charts.unshift((await loadResource(core, resource, { background })).value);
    }
    return { snapshot: snapshotAt(moment, charts, gauge), failure: null, keptDays: charts[0].keptDays };
  } catch (failure) {
    const snapshot = snapshotAt(moment, charts, gauge);
    if (failure.kind !== 'rejected') return { snapshot, failure };
    // The server knows no such gauge or date, so there is nothing more to wait for.
    return { snapshot: { ...snapshot, snapshotFinal: true }, failure: null };
  }
}

/** `{snapshot, failure}`, asking the server for no more than the saved charts leave open. Never rejects. */
async function lookUpSnapshot(core, moment, { gauge, background }) {
  const found = await lookUpReadings(core, moment, { gauge, background });
  if (hasReading(found.snapshot) || !found.snapshot.snapshotFinal) return found;
  try {
    const { value: history } = await loadResource(core, historyResource(moment.siteId), { background });
    const day = { at: moment.at, zone: zoneOf(gauge ?? moment) };
    return { ...found, snapshot: withDailyMean(found.snapshot, day, history) };
  } catch (failure) {
    return failure.kind === 'rejected' ? found : { snapshot: NO_SNAPSHOT, failure };
  }
}

/** A sync plan that completes the snapshots that could not be had when their entries were saved. */
export function createSnapshotPlan() {
  const tries = new Map();
  const keyOf = ({ id, siteId, at }) => `${id} ${siteId} ${at}`;

  function nextEntry({ logbook, clock }) {
    const now = clock.now();
    const recent = [...tries.values()].filter(({ at }) => now - at < QUARTER_HOUR);
    if (recent.length >= LOOKUPS_PER_QUARTER_HOUR) return undefined;
    const isDue = (last) => !last || now >= last.at + backoffMs(last.count, 30 * DAY);
    return logbook.getState().entries.find((entry) => wantsSnapshot(entry) && isDue(tries.get(keyOf(entry))));
  }

  async function fill(core) {
    const { logbook, clock } = core;
    for (let entry = nextEntry(core); entry; entry = nextEntry(core)) {
      const sinceEdit = clock.now() - Date.parse(entry.updatedAt);
      // The server puts a background request off, and the author of a new entry is waiting.
      const { snapshot, failure } = await lookUpSnapshot(core, entry, { background: sinceEdit > DAY });
      if (failure?.kind === 'unreachable') throw failure;
      const count = (tries.get(keyOf(entry))?.count ?? 0) + 1;
      tries.set(keyOf(entry), { at: clock.now(), count });

      const isOld = sinceEdit > GIVE_UP_AFTER;
      const keepsFailing = failure?.kind === 'server' && count > 5;
      const found = isOld && keepsFailing ? { ...snapshot, snapshotFinal: true } : snapshot;
      // The user may have moved the entry meanwhile. A failed save leaves it due for another try.
      const change = (current) => (isSameMoment(current, entry) ? gainsOf(current, found) : null);
      await logbook.update(entry.id, change).catch(logFault);
    }
  }

  return (core) =>
    nextEntry(core) ? [{ id: 'snapshots', priority: PRIORITY.logbook, run: () => fill(core) }] : [];
}

function statusOf(snapshot, answer, offline) {
  if (hasReading(snapshot)) return 'found';
  if (snapshot.snapshotFinal) return 'none';
  if (offline) return 'offline';
  if (!answer) return 'loading';
  return answer.failure ? 'failed' : 'notYet';
}

/**
 * The snapshot for a draft of `entry`, with a `status` that says why it is empty, and `keptDays` if the gauge's
 * source has dropped readings that old. The moment is in the query keys, so a late answer for another gauge or
 * time can never show.
 */
export function useSnapshot(entry, { siteId, at, timeZone }) {
  const core = useCore();
  const offline = useOffline();
  const gauge = useGauges().find(siteId);
  const moment = { siteId, at, timeZone };
  const kept = isSameMoment(entry, moment) ? entry : NO_SNAPSHOT;
  const enabled = siteId !== null && !(kept.snapshotFinal && hasReading(kept));

  const { data: saved } = useQuery({
    queryKey: ['snapshot', 'saved', moment],
    queryFn: async () => snapshotAt(moment, await savedCharts(core, moment), gauge),
    enabled,
    gcTime: 0,
  });
  const { data: answer } = useQuery({
    queryKey: ['snapshot', 'found', moment],
    queryFn: () => lookUpSnapshot(core, moment, { gauge }),
    enabled: enabled && !offline,
    gcTime: 0,
    refetchInterval: ({ state }) => isRetryable(state.data?.failure) && backoffMs(state.dataUpdateCount),
  });

  const snapshot = betterSnapshot(kept, answer?.snapshot ?? saved ?? NO_SNAPSHOT);
  const isTooOld = answer?.keptDays && core.clock.now() - Date.parse(at) > answer.keptDays * DAY;
  return {
    snapshot,
    status: statusOf(snapshot, answer, offline),
    keptDays: isTooOld ? answer.keptDays : null,
  };
}
