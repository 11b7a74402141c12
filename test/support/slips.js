// Typing errors, for the search's tests and benchmark.
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** `text` with one character dropped, added, changed or swapped with the next. `roll` gives 0 to 1. */
export function withSlip(text, roll) {
  const at = Math.floor(roll() * text.length);
  const letter = LETTERS[Math.floor(roll() * LETTERS.length)];
  const [before, own, next, after] = [text.slice(0, at), text[at], text[at + 1] ?? '', text.slice(at + 2)];
  const middles = [next, letter + own + next, letter + next, next + own];
  const slipped = before + middles[Math.floor(roll() * middles.length)] + after;
  return slipped === text ? withSlip(text, roll) : slipped;
}
