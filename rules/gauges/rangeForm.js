// "My range" as it is typed. A form is `{param, low, high}`, with each end as text in the user's units.
import { formatNumber, measureParts, MEASURES } from '../units.js';

const LARGEST = 10_000_000;

const UNIT_SPELLINGS = {
  cfs: /^(cfs|ft3\/s)$/,
  'm³/s': /^(cms|m3\/?s|cumecs?)$/,
  ft: /^(ft\.?|feet|foot|['’′])$/,
  m: /^(m|meters?|metres?)$/,
};

const TYPED = /^([-−–+]?) ?([\d.,][\d., ]*)(k?) ?(.*)$/;

/** In order of preference: "1,200" is twelve hundred, and "1,2" comes from a keypad with a decimal comma. */
const NOTATIONS = [
  { pattern: /^(\d+\.?\d*|\.\d+)$/, toPlain: (digits) => digits },
  { pattern: /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/, toPlain: (digits) => digits.replace(/[, ]/g, '') },
  { pattern: /^(\d+,\d{1,2}|0?,\d+)$/, toPlain: (digits) => digits.replace(',', '.') },
];

/** `{value}` for "1,200", "1.2k" or "1200 cfs", with null for a blank field. Otherwise `{error}`. */
export function readNumber(text, unit) {
  const typed = text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
  if (typed === '') return { value: null };
  const [, sign, digits = '', thousands, typedUnit] = TYPED.exec(typed) ?? [];
  const notation = NOTATIONS.find(({ pattern }) => pattern.test(digits.trim()));
  if (!notation) return { error: 'Type a number, such as 1,200 or 3.5.' };
  if (typedUnit && !UNIT_SPELLINGS[unit].test(typedUnit)) return { error: `Type one number, in ${unit}.` };
  const size = Number(notation.toPlain(digits.trim()) + (thousands ? 'e3' : ''));
  if (size >= LARGEST) return { error: `Type a number under ${formatNumber(LARGEST)}.` };
  return { value: sign === '' || sign === '+' ? size : 0 - size };
}

export function toRangeForm({ param, low, high }, units) {
  const textOf = (value) => (value === null ? '' : measureParts(param, value, units).number);
  return { param, low: textOf(low), high: textOf(high) };
}

function readEnd(end, { form, source, units }) {
  // The text is rounded, so an end that was not retyped keeps its exact value.
  if (source.param === form.param && toRangeForm(source, units)[end] === form[end])
    return { value: source[end] };
  const measure = MEASURES[form.param];
  const { value, error } = readNumber(form[end], measure.unit(units));
  return error ? { error } : { value: value === null ? null : measure.fromShown(value, units) };
}

/** `{range}`, or `{errors: {low, high}}`. `source` is the range that the form was filled from. */
export function readRangeForm(form, source, units) {
  const low = readEnd('low', { form, source, units });
  const high = readEnd('high', { form, source, units });
  if (low.error || high.error) return { errors: { low: low.error, high: high.error } };
  if (low.value === null && high.value === null) return { errors: { low: 'Type a low, a high or both.' } };
  if (low.value !== null && high.value !== null && low.value > high.value) {
    return { errors: { high: 'The high can’t be below the low.' } };
  }
  return { range: { param: form.param, low: low.value, high: high.value } };
}
