// Each reads one cell's text, or throws a sentence that says what was expected.
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d{1,2})?$/i;
const TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[-+]\d\d:?\d\d)?$/;

export const orBlank = (read) => (text) => (text === '' ? null : read(text));

/** Spreadsheets drop the leading zero of a number such as 01646500. */
export function siteNumber(text) {
  if (!/^\d{7,15}$/.test(text)) throw new Error('Expected 8 to 15 digits; save the column as text.');
  return text.padStart(8, '0');
}

export function words(text) {
  if (text === '' || text.includes('\uFFFD')) throw new Error('Expected text, saved as UTF-8.');
  return text.replace(/\s+/g, ' ');
}

export function number(text) {
  if (!NUMBER.test(text)) throw new Error('Expected a number such as 1234.5.');
  return Number(text);
}

export const numberFrom = (least, most) => (text) => {
  const value = number(text);
  if (value < least || value > most) throw new Error(`Expected a number from ${least} to ${most}.`);
  return value;
};

/** A time that names no zone is in UTC. */
export function utcTime(text) {
  const [, date, clock, zone = 'Z'] = text.match(TIME) ?? [];
  const time = Date.parse(`${date}T${clock}${zone}`);
  // Date.parse takes February 30 for March 2.
  if (Number.isNaN(time) || !new Date(date).toISOString().startsWith(date)) {
    throw new Error('Expected a time such as 2025-12-15T22:00:00Z.');
  }
  return time;
}
