// The Week tab's picture. Dots are placed once per view; a step only regroups their paths.
import { FLOW_CLASSES } from '../gauges/flowClass.js';
import { riverSizeOf } from '../gauges/riverSize.js';
import { PLAYBACK_STEPS } from '../playback.js';
import { STATE_BY_CODE } from '../states.js';
import { HOUR } from '../time.js';
import { formatDate, formatHour, formatWeekday, startOfDay } from '../timeText.js';
import { dotRadius, gaugesInView, placeDots } from './dots.js';
import { markerLayers } from './markers.js';

export const MAX_PLAYED_GAUGES = 2000;
export const LAST_STEP = PLAYBACK_STEPS - 1;

// A dot's radius at each of its sizes, as a share of the zoom's, and its size at each level of its week.
// It grows most near the top, so that the crest stands out from the high water around it.
const SIZE_SHARES = [0.7, 0.92, 1.15, 1.45, 1.85];
const SIZE_AT_LEVEL = [0, 0, 0, 0, 1, 1, 2, 2, 3, 4];

/** The states whose weeks a view needs: none when it holds too many gauges to play. */
export function statesToPlay(gauges, view) {
  const visible = gaugesInView(gauges, view);
  if (visible.length > MAX_PLAYED_GAUGES) return { tooMany: true, states: [] };
  const states = new Set(visible.map((gauge) => gauge.stateCd).filter((code) => STATE_BY_CODE.has(code)));
  return { tooMany: false, states: [...states].sort() };
}

/**
 * Several states' playbacks on the newest one's timeline, as `{start, tracks}`, or null for none.
 * A state saved earlier keeps its true hours: its `lag` shifts it, and past its end it is unknown.
 */
export function joinWeeks(playbacks) {
  if (playbacks.length === 0) return null;
  const start = Math.max(...playbacks.map((playback) => playback.start));
  const tracks = new Map();
  for (const playback of playbacks) {
    const lag = Math.round((start - playback.start) / HOUR);
    playback.siteIds.forEach((siteId, index) => {
      const classes = playback.classes[index];
      const [rising, levels] = [playback.rising[index], playback.levels[index] ?? ''];
      tracks.set(siteId, { lag, classes, rising, levels, ranked: /[0-4]/.test(classes) });
    });
  }
  return { start, tracks };
}

/** Thinning keeps the largest river that has a class at some hour of the week. `margin` is the layer's. */
export function buildWeekScene({ gauges, week, view, margin = 0 }) {
  const trackOf = (gauge) => week?.tracks.get(gauge.siteId);
  const rankOf = (gauge) => (trackOf(gauge)?.ranked ? riverSizeOf(gauge) : -1);
  const dots = placeDots({ gauges, view, margin, rankOf });
  for (const dot of dots) dot.track = trackOf(dot.gauge);
  return { gauges, view, rankOf, dots, radii: SIZE_SHARES.map((share) => share * dotRadius(view.zoom)) };
}

/** One step of a week scene: its marker layers, and the same again for just the gauges that are rising. */
export function frameAt({ dots, radii }, step) {
  const [marks, rising] = [[], []];
  dots.forEach(({ track, path }) => {
    const hour = track && step + track.lag;
    const marker = FLOW_CLASSES[track?.classes[hour]] ?? 'unknown';
    const size = SIZE_AT_LEVEL[track?.levels[hour]] ?? 0;
    marks.push({ marker, size, path });
    // Rings have one color, so all colored dots of a size share a layer.
    if (track?.rising[hour] === '1')
      rising.push({ marker: marker === 'unknown' ? marker : 'normal', size, path });
  });
  return { markers: markerLayers(marks, radii), rings: markerLayers(rising, radii) };
}

export const timeOfStep = (start, step) => start + step * HOUR;

/** "Mon, Dec 8 · 6 PM" */
export function formatStepTime(start, step) {
  const time = timeOfStep(start, step);
  return `${formatWeekday(time)}, ${formatDate(time)} · ${formatHour(time)}`;
}

/** The local days that a week touches, as `{name, firstStep, steps}`. */
export function daysOfWeek(start) {
  const days = new Map();
  for (let step = 0; step < PLAYBACK_STEPS; step++) {
    const day = startOfDay(timeOfStep(start, step));
    if (!days.has(day)) days.set(day, { name: formatWeekday(day), firstStep: step, steps: 0 });
    days.get(day).steps++;
  }
  return [...days.values()];
}
