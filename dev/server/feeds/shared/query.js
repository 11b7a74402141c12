/** The number that `text` spells, or NaN. `Number` alone would read a blank as 0. */
export const numberIn = (text) => (text?.trim() ? Number(text) : NaN);

/** `[west, south, east, north]`, or null when the text is no such box. */
export function parseBox(text) {
  const box = text.split(',').map(numberIn);
  return box.length === 4 && box.every(Number.isFinite) && box[1] <= box[3] ? box : null;
}

/** A copy of `url` with these parameters set, and those that are null removed. */
export function withParams(url, params) {
  const changed = new URL(url);
  for (const [name, value] of Object.entries(params)) {
    if (value === null) changed.searchParams.delete(name);
    else changed.searchParams.set(name, value);
  }
  return changed;
}

export const encodeToken = (...parts) => Buffer.from(parts.join('|')).toString('base64url');

export const decodeToken = (token) => Buffer.from(token, 'base64url').toString().split('|');
