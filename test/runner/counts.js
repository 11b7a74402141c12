// Reads `{passed, failed, skipped}` from the summary that each test runner prints last.

const lastNumber = (output, pattern) => Number([...output.matchAll(pattern)].at(-1)?.[1] ?? 0);

function counter(patternFor, wordsByOutcome) {
  const sum = (output, words) =>
    words.reduce((total, word) => total + lastNumber(output, patternFor(word)), 0);
  return (output) =>
    Object.fromEntries(
      Object.entries(wordsByOutcome).map(([outcome, words]) => [outcome, sum(output, words)]),
    );
}

export const countNodeTest = counter((word) => new RegExp(`^ℹ ${word} (\\d+)$`, 'gm'), {
  passed: ['pass'],
  failed: ['fail', 'cancelled'],
  skipped: ['skipped', 'todo'],
});

export const countPlaywright = counter((word) => new RegExp(`^ {2}(\\d+) ${word}`, 'gm'), {
  passed: ['passed'],
  failed: ['failed', 'flaky', 'interrupted'],
  skipped: ['skipped', 'did not run'],
});

export const countJest = counter((word) => new RegExp(`^Tests:.*?(\\d+) ${word}`, 'gm'), {
  passed: ['passed'],
  failed: ['failed'],
  skipped: ['skipped', 'todo'],
});

/** A check that ends badly, or runs no test, counts as a failure whatever it printed. */
export function countCheck({ count, output, exitCode }) {
  const counts = count ? count(output) : { passed: Number(exitCode === 0), failed: 0, skipped: 0 };
  const broken = exitCode !== 0 || counts.passed + counts.skipped === 0;
  return { ...counts, failed: Math.max(counts.failed, Number(broken)) };
}

export const addCounts = (a, b) => ({
  passed: a.passed + b.passed,
  failed: a.failed + b.failed,
  skipped: a.skipped + b.skipped,
});

export const formatCounts = ({ passed, failed, skipped }) =>
  `${passed} passed, ${failed} failed, ${skipped} skipped`;
