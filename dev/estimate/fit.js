// Fits the dry-weather estimate, scores it on basins that the fit has not seen, and writes its weights.
import { writeFile } from 'node:fs/promises';
import * as prettier from 'prettier';
import { basinSize, logFlow, termsOf, weighted } from '../../rules/outlook/estimate.js';
import { projectPath } from '../paths.js';
import { readCases, score } from './cases.js';

// The cases include days of rain, which only ever raise a river. So a dry spell takes their lower quantiles.
const QUANTILES = { low: 0.03, flow: 0.4, high: 0.88 };
const FOLDS = 5;
const ROUNDS = 25;
const LEAST_RESIDUAL = 0.002;

/** Weighted least squares, by elimination on the normal equations. */
function leastSquares(rows, importanceOf) {
  const size = rows[0].terms.length;
  const matrix = Array.from({ length: size }, () => new Float64Array(size + 1));
  for (const row of rows) {
    const importance = importanceOf(row);
    for (let i = 0; i < size; i++) {
      for (let j = 0; j < size; j++) matrix[i][j] += importance * row.terms[i] * row.terms[j];
      matrix[i][size] += importance * row.terms[i] * row.change;
    }
  }
  matrix.forEach((pivot, i) => {
    for (const other of matrix.filter((line) => line !== pivot)) {
      const factor = other[i] / pivot[i];
      for (let j = i; j <= size; j++) other[j] -= factor * pivot[j];
    }
  });
  return matrix.map((line, i) => line[size] / line[i]);
}

/** Quantile regression, as least squares reweighted by each round's residuals. */
function fitQuantile(rows, quantile) {
  let weights = leastSquares(rows, () => 1);
  const importanceOf = ({ terms, change }) => {
    const residual = change - weighted(weights, terms);
    return (residual > 0 ? quantile : 1 - quantile) / Math.max(Math.abs(residual), LEAST_RESIDUAL);
  };
  for (let round = 0; round < ROUNDS; round++) weights = leastSquares(rows, importanceOf);
  return weights.map((weight) => Number(weight.toFixed(3)));
}

function fitDay(cases, day) {
  const rows = cases.map(({ flows, outcomes }) => ({
    terms: termsOf(flows),
    change: logFlow(outcomes[day]) - logFlow(flows.at(-1)),
  }));
  return Object.fromEntries(Object.entries(QUANTILES).map(([name, at]) => [name, fitQuantile(rows, at)]));
}

function fit(cases) {
  const fitSize = (size) => {
    const ofSize = cases.filter(({ drainageSqMi }) => basinSize(drainageSqMi) === size);
    return [0, 1, 2].map((day) => fitDay(ofSize, day));
  };
  return { small: fitSize('small'), large: fitSize('large') };
}

async function writeWeights(weights) {
  const filepath = projectPath('rules/outlook/estimateWeights.js');
  const code = `// Written by dev/estimate/fit.js: for each size of basin and each day ahead, a weight for each term.
    export const WEIGHTS = ${JSON.stringify(weights)};`;
  await writeFile(
    filepath,
    await prettier.format(code, { ...(await prettier.resolveConfig(filepath)), filepath }),
  );
}

const [path] = process.argv.slice(2);
if (!path) {
  console.error('Give a CSV file of cases, with the columns site_no, drainage_sq_mi, q6 to q0 and y1 to y3.');
  process.exit(1);
}
const cases = await readCases(path);
const foldOf = ({ basin }) => basin % FOLDS;
const withoutFold = Array.from({ length: FOLDS }, (_, fold) =>
  fit(cases.filter((one) => foldOf(one) !== fold)),
);
const percent = (share) => `${(share * 100).toFixed(1)}%`;
console.log(`${cases.length} cases in ${new Set(cases.map(({ basin }) => basin)).size} basins`);
score(cases, (one) => withoutFold[foldOf(one)]).forEach(({ error, noChangeError, inside }, day) =>
  console.log(
    `Day ${day + 1}: error ${percent(error)}, no change ${percent(noChangeError)}, inside ${percent(inside)}`,
  ),
);
await writeWeights(fit(cases));
