// Readings as SVG paths. `x` places a time and `y` a value, in dp.
import { area, line } from 'd3-shape';
import { dotPath } from '../map/path.js';
import { extremesOf, splitAtGaps } from './readings.js';

/** A run's two ends, and the lowest and highest reading in each column of one dp. */
export function thin(run, x) {
  const columns = [];
  for (const reading of run) {
    const left = Math.floor(x(reading.t));
    if (columns.at(-1)?.left !== left) columns.push({ left, readings: [] });
    columns.at(-1).readings.push(reading);
  }
  const kept = new Set([run[0], run.at(-1)]);
  for (const { readings } of columns) {
    const { lowest, highest } = extremesOf(readings);
    kept.add(lowest).add(highest);
  }
  return run.filter((reading) => kept.has(reading));
}

/** `{line, fill, dots}`: a line through each run, the ground beneath it, and a dot for a run of one. */
export function traceRuns(runs, { x, y, floor }) {
  const xOf = ({ t }) => x(t);
  const yOf = ({ value }) => y(value);
  const joined = runs.filter((run) => run.length > 1);
  const lone = runs.filter((run) => run.length === 1).flat();
  return {
    line: joined.map(line(xOf, yOf).digits(1)).join(''),
    fill: joined.map(area(xOf, floor, yOf).digits(1)).join(''),
    dots: lone.map((reading) => dotPath(xOf(reading), yOf(reading))).join(''),
  };
}

/** As `traceRuns`, for measured readings: broken at outages, and thinned to what the width can show. */
export function traceReadings(readings, scales) {
  const runs = splitAtGaps(readings).map((run) => thin(run, scales.x));
  return traceRuns(runs, scales);
}
