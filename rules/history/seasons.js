// What a record of daily means says of each time of year.
import { formatRange } from '../gauges/range.js';
import { standingOf } from '../gauges/verdict.js';
import { DAY } from '../time.js';
import { dayOf, firstDayOf, formatYears, MONTH_NAMES, yearOf } from './days.js';

export const YEARS_FOR_A_BAND = 10;
const DAYS_FOR_A_MONTH = 28;

/** By rank over n + 1, as USGS works out its percentiles. */
export function percentile(sorted, share) {
  const rank = Math.min(Math.max(share * (sorted.length + 1) - 1, 0), sorted.length - 1);
  const below = Math.floor(rank);
  return sorted[below] + (rank - below) * (sorted[Math.ceil(rank)] - sorted[below]);
}

/**
 * For each day from `first` to `last`, how that date ran in the years before `first`:
 * `{bands: [{day, p10, p25, p75, p90} | null], years}`. `years` names them, and is null with no band.
 */
export function bandsOf({ start, flow }, first, last) {
  const startDay = dayOf(start);
  const startYear = yearOf(startDay);
  let [earliest, latest] = [Infinity, -Infinity];
  const bands = Array.from({ length: last - first + 1 }, (_, index) => {
    const date = new Date((first + index) * DAY);
    const month = date.getUTCMonth();
    const dayOfMonth = Math.min(date.getUTCDate(), month === 1 ? 28 : 31);
    const [means, years] = [[], []];
    for (let year = startYear; year < date.getUTCFullYear(); year++) {
      const mean = flow[firstDayOf(year, month) + dayOfMonth - 1 - startDay] ?? null;
      if (mean === null) continue;
      means.push(mean);
      years.push(year);
    }
    if (means.length < YEARS_FOR_A_BAND) return null;
    [earliest, latest] = [Math.min(earliest, years[0]), Math.max(latest, years.at(-1))];
    const sorted = Float64Array.from(means).sort();
    const [p10, p25, p75, p90] = [0.1, 0.25, 0.75, 0.9].map((share) => percentile(sorted, share));
    return { day: first + index, p10, p25, p75, p90 };
  });
  return { bands, years: earliest <= latest ? formatYears(earliest, latest) : null };
}

function meansByMonth({ start, flow }) {
  const startDay = dayOf(start);
  const startYear = yearOf(startDay);
  const indexOf = (month) => Math.max(firstDayOf(startYear, month) - startDay, 0);
  const months = MONTH_NAMES.map(() => []);
  for (let month = 0; indexOf(month) < flow.length; month++) {
    months[month % 12].push(
      ...flow.slice(indexOf(month), indexOf(month + 1)).filter((mean) => mean !== null),
    );
  }
  return months.map((means) => Float64Array.from(means).sort());
}

/** How many of `sorted` come before the first that passes `test`. */
function countUntil(sorted, test) {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (test(sorted[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

function sharesOf(sorted, range, units) {
  const below = countUntil(sorted, (mean) => standingOf(mean, range, units) !== 'below') / sorted.length;
  const notAbove = countUntil(sorted, (mean) => standingOf(mean, range, units) === 'above') / sorted.length;
  return { below, within: notAbove - below, above: 1 - notAbove };
}

/**
 * Twelve of `{median, usual, shares}`, or of null where the record has under a month of days. `usual` is the
 * middle half of days, as a range. `shares` is `{below, within, above}`, and null unless `range` is of flow.
 */
export function monthsOf(history, range, units) {
  return meansByMonth(history).map((sorted) =>
    sorted.length < DAYS_FOR_A_MONTH
      ? null
      : {
          median: percentile(sorted, 0.5),
          usual: { param: 'flow', low: percentile(sorted, 0.25), high: percentile(sorted, 0.75) },
          shares: range?.param === 'flow' ? sharesOf(sorted, range, units) : null,
        },
  );
}

function formatShare(share) {
  if (share > 0 && share < 0.01) return 'under 1%';
  return share < 1 && share > 0.99 ? 'over 99%' : `${Math.round(share * 100)}%`;
}

function restWords({ below, above }) {
  if (below + above === 0) return '';
  if (below === 0 || above === 0) return ` The rest are ${below === 0 ? 'above' : 'below'} it.`;
  return ` That month, ${formatShare(above)} of days are above it and ${formatShare(below)} below.`;
}

/** `{title, detail}` for month number `index` of `monthsOf`. */
export function monthWords(months, index, range, units) {
  const [month, name] = [months[index], MONTH_NAMES[index]];
  if (!month) return { title: `No record for ${name}`, detail: 'Too few of its days were measured.' };
  if (!month.shares) {
    return {
      title: `Usually ${formatRange(month.usual, units)} in ${name}`,
      detail: 'A quarter of days are higher, and a quarter lower.',
    };
  }
  return {
    title: `In your range on ${formatShare(month.shares.within)} of ${name} days`,
    detail: `${formatRange(range, units)}.${restWords(month.shares)}`,
  };
}

/** "1940 to 2025" */
export function yearsOfRecord({ start, flow }) {
  return formatYears(yearOf(dayOf(start)), yearOf(dayOf(start) + flow.length - 1));
}
