// The charts of a year and of a whole record, placed in a box. A point is `{t, value}`, where `t` is a day.
import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import { placeRange } from '../chart/guides.js';
import { placeLabels, rulesAround } from '../chart/labels.js';
import { plotWithin, textSizes } from '../chart/layout.js';
import { thin, traceRuns } from '../chart/lines.js';
import { extremesOf, splitAtGaps } from '../chart/readings.js';
import { logAxis, scaleOf, valueAxis } from '../chart/valueAxis.js';
import { nearestInTime } from '../time.js';
import { formatMeasure, MEASURES } from '../units.js';
import { dateOf, dayOf, firstDayOf, formatRecordDate, MONTH_NAMES, yearOf } from './days.js';
import { bandsOf, YEARS_FOR_A_BAND } from './seasons.js';

export const RECORD_SPANS = ['year', 'all'];

const YEARS_BETWEEN_TICKS = [1, 2, 5, 10, 20, 50, 100];
const MONTHS_BETWEEN_TICKS = [1, 2, 3, 6, ...YEARS_BETWEEN_TICKS.map((years) => years * 12)];

function ticksBetween(from, to, most) {
  const months = MONTHS_BETWEEN_TICKS.find((count) => (to - from) / (count * 30.4) <= most) ?? 1200;
  const ticks = [];
  for (let month = Math.ceil((yearOf(from) * 12) / months) * months; ; month += months) {
    const year = Math.floor(month / 12);
    const t = firstDayOf(year, month % 12);
    if (t > to) return ticks;
    if (t >= from)
      ticks.push({ t, label: month % 12 === 0 ? `${year}` : MONTH_NAMES[month % 12].slice(0, 3) });
  }
}

function pointsFrom({ start, flow }, from) {
  const startDay = dayOf(start);
  const points = [];
  for (let index = Math.max(from - startDay, 0); index < flow.length; index++) {
    if (flow[index] !== null) points.push({ t: startDay + index, value: flow[index] });
  }
  return points;
}

function traceBand(bands, [low, high], { x, y }) {
  const band = area(
    ({ day }) => x(day),
    (each) => y(each[low]),
    (each) => y(each[high]),
  );
  return band.defined(Boolean).digits(1)(bands) ?? '';
}

function summaryOf({ span, points, gaps, units }) {
  const say = ({ t, value }) => `${formatMeasure('flow', value, units)} on ${formatRecordDate(dateOf(t))}`;
  const title = `Chart of daily mean flow, ${span === 'year' ? 'the last year' : 'all years'}`;
  if (points.length === 0) return `${title}. No daily means.`;
  const { lowest, highest } = extremesOf(points);
  return `${title}. Highest ${say(highest)}. Lowest ${say(lowest)}.${gaps > 0 ? ' Some days are missing.' : ''}`;
}

/**
 * Everything that is drawn of a History with daily means, or null if the `span` has nothing to draw. `latest` is
 * the gauge's flow now, which no daily mean holds yet, or null.
 */
export function layOutRecord(
  { history, span, today, latest, range },
  { width, height, units, fontScale = 1 },
) {
  const from = span === 'year' ? today - 365 : Math.min(dayOf(history.start), today - 365);
  const { bands, years } = span === 'year' ? bandsOf(history, from, today - 1) : { bands: [], years: null };
  const columnOf = (day) => ((day - from) * width) / (today - from);
  const runs = splitAtGaps(pointsFrom(history, from), 1).map((run) => thin(run, columnOf));
  const points = runs.flat();
  const flows = [
    ...points.map(({ value }) => value),
    ...bands.flatMap((band) => (band ? [band.p10, band.p90] : [])),
  ];
  if (flows.length === 0) return null;

  const toShown = (cfs) => MEASURES.flow.toShown(cfs, units);
  const shown = (latest === null ? flows : [...flows, latest]).map(toShown);
  const axis = logAxis(shown) ?? valueAxis(Math.min(...shown), Math.max(...shown));
  const text = textSizes(fontScale);
  const plot = plotWithin({ width, height }, axis.ticks, text);
  const x = scaleLinear([from, today], [0, plot.width]);
  const yOfShown = scaleOf(axis, plot.height);
  const scales = { x, y: (cfs) => yOfShown(toShown(cfs)), floor: plot.height };
  const placed = points.map((point) => ({ ...point, x: x(point.t), y: scales.y(point.value) }));
  const peak = extremesOf(placed).highest;
  const ring = latest === null ? null : { x: plot.width, y: scales.y(latest) };
  // A lower mean's label beside the ring would be read as the ring's own.
  const top = ring && latest > (peak?.value ?? 0) ? { ...ring, value: latest, name: 'Latest ' } : peak;
  const peaks = top ? [{ ...top, words: (top.name ?? '') + formatMeasure('flow', top.value, units) }] : [];
  const labels = placeLabels({ peaks, zones: [], points: placed }, plot, text);
  const valueTicks = axis.ticks.map((tick) => ({ ...tick, y: yOfShown(tick.value) }));
  const edges = Object.values(placeRange(range?.param === 'flow' ? range : null, scales) ?? {});

  return {
    plot,
    text,
    valueTicks,
    timeTicks: ticksBetween(from, x.invert(plot.width - text.digit), plot.width / text.date).map((tick) => ({
      ...tick,
      x: x(tick.t),
    })),
    labels,
    grid: rulesAround(
      valueTicks.map(({ y }) => y),
      labels,
      plot,
    ),
    rangeEdges: rulesAround(
      edges.filter((y) => y >= 0 && y <= plot.height),
      labels,
      plot,
    ),
    outerBand: traceBand(bands, ['p10', 'p90'], scales),
    innerBand: traceBand(bands, ['p25', 'p75'], scales),
    means: traceRuns(runs, scales),
    latest: ring,
    years,
    isLog: Boolean(axis.linearUnder),
    summary: summaryOf({ span, points, gaps: runs.length - 1, units }),
    /** The drawn day nearest to a position. */
    dayAt: (position) => nearestInTime(placed, x.invert(position), Infinity),
  };
}

/** What the marks of a `layOutRecord` mean. */
export function recordCaption({ years, isLog, latest, rangeEdges }, span) {
  const bands = years
    ? `Shaded: half of years, and 8 in 10, ${years}.`
    : `Under ${YEARS_FOR_A_BAND} earlier years to compare.`;
  return [
    isLog ? 'Daily means, on a log scale.' : 'Daily means.',
    span === 'year' && bands,
    rangeEdges !== '' && 'Level lines: my range.',
    latest && 'Ring: the latest single reading.',
  ]
    .filter(Boolean)
    .join(' ');
}
