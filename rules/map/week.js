// The Week tab's picture. Dots are placed once per view; a step only regroups their paths.
import { FLOW_CLASSES } from '../gauges/flowClass.js';
import { PLAYBACK_STEPS } from '../playback.js';
import { STATE_BY_CODE } from '../states.js';
import { HOUR } from '../time.js';
import { formatDate, formatHour, formatWeekday, startOfDay } from '../timeText.js';
import { dotRadius, gaugesInView, placeDots } from './dots.js';
import { markerLayers } from './markers.js';
import { inBands } from './path.js';

export const MAX_PLAYED_GAUGES = 2000;
export const LAST_STEP = PLAYBACK_STEPS - 1;

/** Every step repaints the whole scene, so little is drawn past the screen's edges. */
export const WEEK_MARGIN = 16;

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
      tracks.set(siteId, { lag, classes, rising: playback.rising[index], ranked: /[0-4]/.test(classes) });
    });
  }
  return { start, tracks };
}

export function buildWeekScene({ gauges, week, view }) {
  const trackOf = (gauge) => week?.tracks.get(gauge.siteId);
  const dots = placeDots(gauges, view, (gauge) => (trackOf(gauge)?.ranked ? 1 : 0), WEEK_MARGIN);
  for (const dot of dots) dot.track = trackOf(dot.gauge);
  return { view, radius: dotRadius(view.zoom), dots, bands: inBands(dots) };
}

/** One step of a week scene: its marker layers, and the same again for just the gauges that are rising. */
export function frameAt({ bands, radius }, step) {
  const classOf = ({ track }) => (track && FLOW_CLASSES[track.classes[step + track.lag]]) ?? 'unknown';
  const isRising = ({ track }) => track?.rising[step + track.lag] === '1';
  // Rings come in only two sizes.
  const ringOf = (dot) => (classOf(dot) === 'unknown' ? 'unknown' : 'normal');
  const layersBy = (nameOf) => (dots, band) =>
    markerLayers(dots, nameOf, radius).map((layer) => Object.assign(layer, { key: `${band} ${layer.name}` }));
  return {
    markers: bands.flatMap(layersBy(classOf)),
    rings: bands.map((dots) => dots.filter(isRising)).flatMap(layersBy(ringOf)),
  };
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
