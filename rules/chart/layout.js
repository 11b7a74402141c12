// A chart's content placed in a box. Positions are in dp from the plot's own top left corner.
import { scaleLinear } from 'd3-scale';
import { nearestInTime } from '../time.js';
import { MEASURES } from '../units.js';
import { placeRange, placeStages, traceNormals, withNearGuides } from './guides.js';
import { traceReadings, traceRuns } from './lines.js';
import { extremesOf } from './readings.js';
import { timeTicks } from './timeAxis.js';
import { valueAxis } from './valueAxis.js';

/** The room that axis text takes at the phone's text size. */
const textSizes = (fontScale) => ({ digit: 7 * fontScale, line: 15 * fontScale, date: 50 * fontScale });

const GAP = 6;
// In feet and °C. A hundredth of a foot must not fill the chart like a flood.
const LEAST_SPREAD = { flow: 0, height: 0.3, temperature: 1 };

function axisFor(content, toShown) {
  const { lowest, highest } = extremesOf([...content.readings, ...content.forecast]);
  const [low, high] = withNearGuides([lowest.value, highest.value], content);
  const room = Math.max(LEAST_SPREAD[content.param] - (high - low), 0) / 2;
  return valueAxis(toShown(low - room), toShown(high + room));
}

function plotWithin({ width, height }, ticks, text) {
  const left = Math.max(...ticks.map(({ label }) => label.length)) * text.digit + GAP;
  const top = text.line;
  return { left, top, width: width - left - GAP, height: height - top - text.line - GAP };
}

/** Everything that is drawn, from a `chartContent` with at least one reading. */
export function layOutChart(content, { width, height, units, fontScale = 1 }) {
  const text = textSizes(fontScale);
  const toShown = (value) => MEASURES[content.param].toShown(value, units);
  const axis = axisFor(content, toShown);
  const plot = plotWithin({ width, height }, axis.ticks, text);
  const x = scaleLinear([content.from, content.to], [0, plot.width]);
  const yOfShown = scaleLinear(axis.domain, [plot.height, 0]);
  const scales = { x, y: (value) => yOfShown(toShown(value)), floor: plot.height };
  const place = (reading) => ({ ...reading, x: x(reading.t), y: scales.y(reading.value) });
  const forecast = content.forecast.map((reading) => ({ ...reading, isForecast: true }));
  const everyReading = [...content.readings, ...forecast];

  return {
    plot,
    text,
    valueTicks: axis.ticks.map((tick) => ({ ...tick, y: yOfShown(tick.value) })),
    timeTicks: timeTicks(
      { from: content.from, to: x.invert(plot.width - text.digit) },
      plot.width / text.date,
    ).map((tick) => ({ ...tick, x: x(tick.t) })),
    measured: traceReadings(content.readings, scales),
    last: place(content.readings.at(-1)),
    forecast: forecast.length > 0 ? { ...traceRuns([forecast], scales), nowX: x(content.now) } : null,
    normals: traceNormals(content.normals, scales),
    range: placeRange(content.range, scales),
    stages: placeStages(content.stages, scales, text.line),
    /** The reading nearest to a position, among all of them and not only those drawn. */
    readingAt: (position) => place(nearestInTime(everyReading, x.invert(position), Infinity)),
  };
}
