// How a falling river goes on falling, from its own last week. The weights are written by dev/estimate/fit.js.
import { WEIGHTS } from './estimateWeights.js';

export const DAYS_BEHIND = 7;
const LEAST_FALL = 0.05;
// A river that rises faster than this has had rain, a thaw or a release, which the estimate leaves out.
const MOST_DAILY_RISE = 1.15;
const LARGE_BASIN_SQ_MI = 500;
// The least flow that USGS publishes. It stands for a dry day, which has no logarithm.
const LEAST_CFS = 0.01;

export const logFlow = (cfs) => Math.log(Math.max(cfs, LEAST_CFS));

export const basinSize = (drainageSqMi) => (drainageSqMi >= LARGE_BASIN_SQ_MI ? 'large' : 'small');

/** What the week says of the days ahead. Each term is bounded, so that a wild week cannot give a wild estimate. */
export function termsOf(flows) {
  const logs = flows.map(logFlow);
  const changeOf = (daysBack) => logs.at(-1 - daysBack) - logs.at(-2 - daysBack);
  const excess = logs.at(-1) - Math.min(...logs);
  const fall = Math.tanh(changeOf(0));
  const justCrested = Math.tanh(3 * Math.max(changeOf(1), 0));
  return [
    1,
    Math.tanh(3 * changeOf(0)),
    Math.tanh(3 * changeOf(2)),
    Math.tanh(excess / 3),
    Math.tanh(excess / 3) * justCrested,
    fall * Math.tanh(excess),
    fall * justCrested,
  ];
}

export const weighted = (weights, terms) => weights.reduce((sum, weight, i) => sum + weight * terms[i], 0);

/**
 * Three days' `{low, flow, high}` in cfs, from seven daily means, oldest first. Null unless the week is whole,
 * never ran backward, and ends in a fall of over 5% that leaves some water.
 */
export function estimateFall(flows, drainageSqMi, weights = WEIGHTS) {
  if (flows.length !== DAYS_BEHIND || !flows.every((flow) => Number.isFinite(flow) && flow >= 0)) return null;
  const [yesterday, today] = flows.slice(-2);
  if (today === 0 || today >= yesterday * (1 - LEAST_FALL)) return null;
  const terms = termsOf(flows);
  return weights[basinSize(drainageSqMi)].map((day, index) => {
    const [low, flow, high] = [day.low, day.flow, day.high]
      .map((row) => today * Math.min(Math.exp(weighted(row, terms)), MOST_DAILY_RISE ** (index + 1)))
      .sort((a, b) => a - b);
    return { low, flow, high };
  });
}
