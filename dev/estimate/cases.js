// Days on which a river fell, with what it did next, and how well an estimate foretold that.
import { estimateFall, logFlow } from '../../rules/outlook/estimate.js';
import { number, orBlank } from '../server/world/replay/fields.js';
import { readTable } from '../server/world/replay/table.js';

const WEEK = ['q6', 'q5', 'q4', 'q3', 'q2', 'q1', 'q0'];
const AHEAD = ['y1', 'y2', 'y3'];

/** `[{basin, drainageSqMi, flows, outcomes}]`. Gauges whose numbers begin alike share a basin, and its storms. */
export async function readCases(path) {
  const fields = {
    site_no: String,
    drainage_sq_mi: orBlank(number),
    ...Object.fromEntries([...WEEK, ...AHEAD].map((name) => [name, number])),
  };
  const cases = [];
  await readTable(path, { fields }, (row) =>
    cases.push({
      basin: Number(row.site_no.replace(/\D/g, '').slice(0, 4)),
      drainageSqMi: row.drainage_sq_mi,
      flows: WEEK.map((name) => row[name]),
      outcomes: AHEAD.map((name) => row[name]),
    }),
  );
  return cases;
}

const median = (values) => Float64Array.from(values).sort()[values.length >> 1];

/**
 * For each day ahead: the median absolute log error, that of assuming no change, and the share of outcomes
 * inside the band. `weightsFor(case)` replaces the shipped weights.
 */
export function score(cases, weightsFor = () => undefined) {
  const estimates = cases.map((one) => estimateFall(one.flows, one.drainageSqMi, weightsFor(one)));
  return AHEAD.map((_, day) => {
    const outcomes = cases.map((one) => one.outcomes[day]);
    const errorOf = (guesses) =>
      median(guesses.map((cfs, i) => Math.abs(logFlow(cfs) - logFlow(outcomes[i]))));
    const inside = outcomes.filter((cfs, i) => estimates[i][day].low <= cfs && cfs <= estimates[i][day].high);
    return {
      error: errorOf(estimates.map((days) => days[day].flow)),
      noChangeError: errorOf(cases.map(({ flows }) => flows.at(-1))),
      inside: inside.length / cases.length,
    };
  });
}
