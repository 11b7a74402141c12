import { playbackStart } from '../../../rules/playback.js';
import { toIso } from '../../../rules/time.js';
import { createHistory } from './history.js';
import { readWeeks } from './week.js';

export function createPlayback(context) {
  const { pool, now, responseCache, settings, gauges } = context;
  const history = createHistory(context);

  /** Null while the state is loading. When USGS is failing, the days that are stored are played. */
  async function versionOf(stateCd) {
    const { progress, version, failure, inOutage } = await history.ensure(stateCd);
    if (failure && progress === 0) throw failure;
    const isPlayable = progress === 1 || failure || (inOutage && progress > 0);
    return isPlayable ? `${(await gauges.snapshot()).version} ${progress} ${version}` : null;
  }

  async function build(stateCd, start) {
    const inState = (await gauges.snapshot()).gauges.filter((gauge) => gauge.stateCd === stateCd);
    const { progress } = await history.ensure(stateCd);
    const weeks = await readWeeks(pool, inState, start);
    return {
      start: toIso(start),
      notice: settings.notice,
      partial: progress < 1,
      siteIds: inState.map((gauge) => gauge.siteId),
      classes: weeks.map((week) => week.classes),
      rising: weeks.map((week) => week.rising),
      levels: weeks.map((week) => week.levels),
    };
  }

  return {
    /** `{answer}`, or `{progress}` while the state's history loads. */
    async forState(stateCd) {
      const start = playbackStart(now());
      const answer = await responseCache.get(`playback:${stateCd}:${start}`, {
        version: () => versionOf(stateCd),
        build: (version) => version && build(stateCd, start),
      });
      return answer ? { answer } : { progress: (await history.ensure(stateCd)).progress };
    },

    purge: history.purge,
  };
}
