// Chance is a hash of what it is about, so any part of the world can be worked out alone, in any order.

function mix(hash, integer) {
  let bits = Math.imul(hash ^ integer, 0x9e3779b1) + 0x7f4a7c15;
  bits = Math.imul(bits ^ (bits >>> 16), 0x21f0aaad);
  bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
  return bits ^ (bits >>> 15);
}

/** A function from one or two integers to a number in [0, 1), unrelated to that of any other topic. */
export function createDice(seed, topic) {
  const base = [...`${seed} ${topic}`].reduce((hash, letter) => mix(hash, letter.charCodeAt(0)), 0);
  return (a, b = 0) => (mix(mix(base, a), b) >>> 0) / 2 ** 32;
}

/** Successive rolls about one subject. */
export function rollsFor(dice, subject) {
  let count = 0;
  return () => dice(subject, count++);
}

export const between = (low, high, share) => low + (high - low) * share;

export const pick = (choices, share) => choices[Math.floor(share * choices.length)];

const ease = (share) => share * share * (3 - 2 * share);

/** Smooth noise from -1 to 1, with about one hill or hollow to a unit. */
export function noise(dice, x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ease(x - column);
  const below = between(dice(column, row), dice(column + 1, row), across);
  const above = between(dice(column, row + 1), dice(column + 1, row + 1), across);
  return 2 * between(below, above, ease(y - row)) - 1;
}
