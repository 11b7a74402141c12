// A chart's content placed in a box. Positions are in dp from the plot's own top left corner.
import { scaleLinear } from 'd3-scale';
import { withoutLoneReadings } from '../gauges/glitches.js';
import { CHART_DAYS } from '../gauges/slots.js';
import { nearestInTime } from '../time.js';
import { formatMeasure, MEASURES } from '../units.js';
import { placeGuides, traceEstimate, withNearGuides } from './guides.js';
import { peakOf, placeLabels, rulesAround } from './labels.js';
import { thin, traceReadings, traceRuns } from './lines.js';
import { extremesOf } from './readings.js';
import { midnightsIn, timeTicks } from './timeAxis.js';
import { logAxis, scaleOf, valueAxis } from './valueAxis.js';

/** The room that axis text takes at the phone's text size. */
export const textSizes = (fontScale) => ({
  digit: 7 * fontScale,
  letter: 6 * fontScale,
  line: 15 * fontScale,
  date: 50 * fontScale,
});

const GAP = 6;
const ABOVE_PEAK = 2;
// In each quantity's own unit. A hundredth of a foot must not fill the chart like a flood.
const LEAST_SPREAD = { height: 0.3, temperature: 1, turbidity: 5 };

function axisFor(content, toShown) {
  const band = content.estimate.flatMap(({ low, high }) => [{ value: low }, { value: high }]);
  const drawn = [...content.readings, ...content.forecastLine, ...band];
  // The shorter spans are for seeing a rise, which a log axis would flatten.
  const mayBeLog = content.days > CHART_DAYS && ['flow', 'turbidity'].includes(content.param);
  const log = mayBeLog && logAxis(drawn.map(({ value }) => toShown(value)));
  if (log) return log;
  const { lowest, highest } = extremesOf(drawn);
  const [low, high] = withNearGuides([lowest.value, highest.value], content);
  const room = Math.max((LEAST_SPREAD[content.param] ?? 0) - (high - low), 0);
  const roomBelow = low >= 0 ? Math.min(room / 2, low) : room / 2;
  return valueAxis(toShown(low - roomBelow), toShown(high + room - roomBelow));
}

/** What is left of a box once its axes' text has its room. */
export function plotWithin({ width, height }, ticks, text) {
  const left = Math.max(...ticks.map(({ label }) => label.length)) * text.digit + GAP;
  const top = text.line + ABOVE_PEAK;
  return { left, top, width: width - left - GAP, height: height - top - text.line - GAP };
}

function labelsFor(content, { plot, text, units, scales, place, zones }) {
  const { param, readings, forecastLine } = content;
  const pointsOf = (run) => thin(run, scales.x).map(place);
  const believed = param === 'flow' ? withoutLoneReadings({ flow: readings }).flow : readings;
  const points = pointsOf(readings);
  const ahead = forecastLine.map(place);
  const worded = (name, each) =>
    each && { ...each, words: `${name} ${formatMeasure(param, each.value, units)}` };
  const peaks = [
    worded('Peak', peakOf(believed === readings ? points : pointsOf(believed), plot)),
    worded('Crest', peakOf(ahead, plot)),
  ];
  return placeLabels(
    {
      peaks: peaks.filter(Boolean),
      zones: zones.map((zone) => worded(zone.name, zone)),
      points: [...points, ...ahead],
    },
    plot,
    text,
  );
}

/** Everything that is drawn, from a `chartContent` with at least one reading. `zone` is as in timeText.js. */
export function layOutChart(content, { width, height, units, zone, fontScale = 1 }) {
  const { from, to, readings, forecast, forecastLine } = content;
  const text = textSizes(fontScale);
  const toShown = (value) => MEASURES[content.param].toShown(value, units);
  const axis = axisFor(content, toShown);
  const plot = plotWithin({ width, height }, axis.ticks, text);
  const x = scaleLinear([from, to], [0, plot.width]);
  const yOfShown = scaleOf(axis, plot.height);
  const scales = { x, y: (value) => yOfShown(toShown(value)), floor: plot.height };
  const place = (reading) => ({ ...reading, x: x(reading.t), y: scales.y(reading.value) });
  const everyReading = [...readings, ...forecast.map((reading) => ({ ...reading, isForecast: true }))];
  const valueTicks = axis.ticks.map((tick) => ({ ...tick, y: yOfShown(tick.value) }));
  const guides = placeGuides(content, scales);
  const labels = labelsFor(content, { plot, text, units, scales, place, zones: guides.zones });
  const rulesAt = (levels) =>
    rulesAround(
      levels.filter((y) => y >= 0 && y <= plot.height),
      labels,
      plot,
    );
  const labeledSpan = { from, to: x.invert(plot.width - 2 * text.digit), zone };

  return {
    plot,
    text,
    valueTicks,
    timeTicks: timeTicks(labeledSpan, x(labeledSpan.to) / text.date).map((tick) => ({
      ...tick,
      x: x(tick.t),
    })),
    midnights: midnightsIn({ from, to, zone }).map(x),
    grid: rulesAt(valueTicks.map(({ y }) => y)),
    measured: traceReadings(readings, scales),
    last: place(readings.at(-1)),
    forecast: forecast.length > 0 ? { ...traceRuns([forecastLine], scales), nowX: x(content.now) } : null,
    estimate: traceEstimate(content, scales),
    troutLine: content.troutLine === null ? '' : rulesAt([scales.y(content.troutLine)]),
    isLog: Boolean(axis.linearUnder),
    ...guides,
    range: guides.range && { ...guides.range, edges: rulesAt([guides.range.top, guides.range.bottom]) },
    labels,
    /** The reading nearest to a position, among all of them and not only those drawn. */
    readingAt: (position) => place(nearestInTime(everyReading, x.invert(position), Infinity)),
  };
}
