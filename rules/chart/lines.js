// Readings as SVG paths. `x` places a time and `y` a value, in dp.
import { line } from 'd3-shape';
import { dotPath, pointText } from '../map/path.js';
import { extremesOf, splitAtGaps } from './readings.js';

/** A run's two ends, and the lowest and highest reading in each column of one dp. */
export function thin(run, x) {
  const columns = run.map(({ t }) => Math.floor(x(t)));
  const kept = new Set([run[0]]);
  for (let first = 0, end = 1; end <= run.length; end++) {
    if (columns[end] === columns[first]) continue;
    const { lowest, highest } = extremesOf(run.slice(first, end));
    if (lowest.t < highest.t) kept.add(lowest).add(highest);
    else kept.add(highest).add(lowest);
    first = end;
  }
  return [...kept.add(run.at(-1))];
}

/** `{line, fill, dots}`: a line through each run, the ground beneath it, and a dot for a run of one. */
export function traceRuns(runs, { x, y, floor }) {
  const xOf = ({ t }) => x(t);
  const yOf = ({ value }) => y(value);
  const joined = runs.filter((run) => run.length > 1);
  const lone = runs.filter((run) => run.length === 1).flat();
  const lines = joined.map(line(xOf, yOf).digits(1));
  const underneath = (run) => `V${floor}L${pointText(xOf(run[0]), floor)}Z`;
  return {
    line: lines.join(''),
    fill: joined.map((run, index) => lines[index] + underneath(run)).join(''),
    dots: lone.map((reading) => dotPath(xOf(reading), yOf(reading))).join(''),
  };
}

/** As `traceRuns`, for measured readings: broken at outages, and thinned to what the width can show. */
export function traceReadings(readings, scales) {
  const runs = splitAtGaps(readings).map((run) => thin(run, scales.x));
  return traceRuns(runs, scales);
}
