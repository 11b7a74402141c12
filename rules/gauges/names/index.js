const ABBREVIATIONS = new Map(
  Object.entries({ R: 'RIVER', RV: 'RIVER', C: 'CREEK', CK: 'CREEK', NR: 'NEAR', BL: 'BELOW', AB: 'ABOVE' }),
);
const LOCATORS = ['AT', 'NEAR', 'BELOW', 'ABOVE'];

const cased = (word) =>
  LOCATORS.includes(word) ? word.toLowerCase() : word.charAt(0) + word.slice(1).toLowerCase();

/** A gauge's published name as `{river, place}`. `place` is '' when the name has none. */
export function displayName(rawName) {
  const words = rawName
    .toUpperCase()
    .trim()
    .split(/\s+/)
    .map((word) => ABBREVIATIONS.get(word) ?? word);
  const start = words.findIndex((word, index) => index > 0 && LOCATORS.includes(word));
  const shown = words.map((word, index) =>
    index === words.length - 1 && word.length === 2 ? word : cased(word),
  );
  if (start < 0) return { river: shown.join(' '), place: '' };
  return { river: shown.slice(0, start).join(' '), place: shown.slice(start).join(' ') };
}

export function fullName(rawName) {
  const { river, place } = displayName(rawName);
  return `${river} ${place}`.trim();
}
