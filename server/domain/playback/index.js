import pLimit from 'p-limit';
import { MAIN_PARAMS } from '../../../rules/parameters.js';
import { LEAD_IN, PLAYBACK_STEPS, playbackStart } from '../../../rules/playback.js';
import { HOUR, MINUTE, toIso } from '../../../rules/time.js';
import { readMedians } from '../../db/normals.js';
import { inBatches } from '../../lib/batches.js';
import { isFresh } from '../../lib/freshness.js';
import { packAnswer } from '../../lib/packAnswer.js';
import { monthDayIn, oncePerZone } from '../gauges/localDays.js';
import { playWeeks } from './weeks.js';

const WEEK_MS = PLAYBACK_STEPS * HOUR + LEAD_IN;
// Few enough that reading them holds up no request.
const GAUGES_PER_BATCH = 40;
// With no latest values for this long, the last step may lack its readings.
const OUTAGE_AFTER = HOUR;
// Networks publish far more often than this, and a week takes long to build for the little that each time changes.
const WHOLE_WEEK_KEPT = 5 * MINUTE;

export function createPlayback({ pool, responseCache, networks, readings, gauges, settings, now }) {
  // One batch is read while another is played, however many states are asked for.
  const inTurn = pLimit(2);

  const shownVersions = new Map();

  /** The version of the store that a state's whole week shows. */
  function shownVersion(stateCd, storeVersion) {
    if (!isFresh(shownVersions.get(stateCd)?.at, WHOLE_WEEK_KEPT, now()))
      shownVersions.set(stateCd, { storeVersion, at: now() });
    return shownVersions.get(stateCd).storeVersion;
  }

  /** Starts on what the gauges' week lacks, where a network can give it for many at once. */
  async function survey(inState, caller) {
    const loads = await Promise.all(
      networks.all
        .filter((network) => network.keptWhole)
        .map((network) => {
          const series = inState.flatMap((gauge) =>
            MAIN_PARAMS.flatMap((param) => gauge.series[param] ?? []),
          );
          const keys = series.filter((one) => networks.of(one) === network).map(({ key }) => key);
          return readings.onView(network).region(keys, WEEK_MS, caller);
        }),
    );
    return {
      progress: Math.min(...loads.map(({ share }) => share)),
      isLoading: loads.some((load) => load.isLoading),
    };
  }

  async function weeksOf(inState, start) {
    const stepDaysAt = oncePerZone((zone) =>
      Array.from({ length: PLAYBACK_STEPS }, (_, step) => monthDayIn(zone, start + step * HOUR)),
    );
    const days = [...new Set([...new Set(inState.map(stepDaysAt))].flat()), '02-28'];

    async function play(batch) {
      const flowSiteIds = batch.flatMap((gauge) => gauge.series.flow?.siteId ?? []);
      const [packed, medians] = await Promise.all([
        readings.read(batch, MAIN_PARAMS, () => ({ from: start - LEAD_IN })),
        readMedians(pool, flowSiteIds, days),
      ]);
      const toPlay = batch.map((gauge, at) => ({
        packed: packed[at],
        tidal: gauge.tidal,
        stepDays: stepDaysAt(gauge),
        mediansText: medians.get(gauge.series.flow?.siteId) ?? '{}',
      }));
      return playWeeks({ gauges: toPlay, start });
    }
    const batches = inBatches(inState, GAUGES_PER_BATCH);
    return (await Promise.all(batches.map((batch) => inTurn(play, batch)))).flat();
  }

  async function build(inState, start, partial) {
    const weeks = await weeksOf(inState, start);
    return packAnswer({
      start: toIso(start),
      notice: settings.notice,
      partial,
      siteIds: inState.map((gauge) => gauge.siteId),
      classes: weeks.map((week) => week.classes),
      rising: weeks.map((week) => week.rising),
      levels: weeks.map((week) => week.levels),
    });
  }

  async function stateOf(stateCd, caller) {
    const snapshot = await gauges.snapshot();
    const inState = snapshot.inState(stateCd);
    const { progress, isLoading } = await survey(inState, caller);
    const inOutage = !isFresh(snapshot.fetchedAt, OUTAGE_AFTER, now());
    // When the network fails or its quota is spent, what is stored is played.
    const isPlayable = progress === 1 || !isLoading || inOutage;
    const partial = progress < 1 || inOutage;
    const version = partial
      ? `${snapshot.storeVersion} ${progress}`
      : shownVersion(stateCd, snapshot.storeVersion);
    return { inState, progress, partial, version: isPlayable ? version : null };
  }

  return {
    /** `{answer}`, or `{progress}` while the state's week loads. */
    async forState(stateCd, caller) {
      const start = playbackStart(now());
      let state;
      const answer = await responseCache.get(`playback:${stateCd}:${start}`, {
        outlastsOutage: true,
        version: async () => (state = await stateOf(stateCd, caller)).version,
        build: (version) => version && build(state.inState, start, state.partial),
      });
      return answer ? { answer } : { progress: (state ?? (await stateOf(stateCd, caller))).progress };
    },
  };
}
