// A report's words are `{clarity, surface, level, debris, crowds, wadeable}`.
import { z } from 'zod';

/** Each pair's field holds one of its two words, or null. */
export const WORD_PAIRS = [
  { field: 'clarity', label: 'Clarity', words: ['clear', 'muddy'] },
  { field: 'surface', label: 'Surface', words: ['glassy', 'choppy'] },
  { field: 'level', label: 'Level', words: ['rising', 'dropping'] },
];

/** Each is a true or false field of its own name. */
export const WORD_TOGGLES = ['debris', 'crowds', 'wadeable'];

export const wordsSchema = z.object(
  Object.fromEntries([
    ...WORD_PAIRS.map(({ field, words }) => [field, z.enum(words).nullable().default(null)]),
    ...WORD_TOGGLES.map((field) => [field, z.boolean('must be true or false').default(false)]),
  ]),
);

export const NO_WORDS = wordsSchema.parse({});

export const wordLabel = (word) => word[0].toUpperCase() + word.slice(1);

/** `['muddy', 'rising', 'debris']`, from words or a whole report. */
export const chosenWords = (words) => [
  ...WORD_PAIRS.map(({ field }) => words[field]).filter(Boolean),
  ...WORD_TOGGLES.filter((field) => words[field]),
];

export const hasAnyWord = (words) => chosenWords(words).length > 0;

/** The words after a tap on one: it goes on or off, and its opposite goes off. */
export function toggleWord(words, word) {
  const pair = WORD_PAIRS.find((candidate) => candidate.words.includes(word));
  if (!pair) return { ...words, [word]: !words[word] };
  return { ...words, [pair.field]: words[pair.field] === word ? null : word };
}
