// The part of CQL2 text that OGC clients use on plain fields: comparisons, LIKE, IN, AND, OR and brackets.
import { invalidParameter } from './ogc.js';

const TOKEN = /'[^']*'|[<>]=|<>|[\w.-]+|\S/g;

const COMPARISONS = {
  '=': (a, b) => a === b,
  '<>': (a, b) => a !== b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  LIKE: (a, pattern) => (pattern.endsWith('%') ? String(a).startsWith(pattern.slice(0, -1)) : a === pattern),
};

/** A test for rows. `fields` maps a name to its reader. */
export function parseFilter(text, fields) {
  const tokens = text.match(TOKEN) ?? [];
  const accept = (word) => tokens[0]?.toUpperCase() === word && tokens.shift();

  function expect(found) {
    if (!found) throw invalidParameter(`Bad CQL text: ${text}`);
    return found;
  }

  function separated(word, parseItem) {
    const items = [parseItem()];
    while (accept(word)) items.push(parseItem());
    return items;
  }

  function bracketed(parseInside) {
    expect(accept('('));
    const inside = parseInside();
    expect(accept(')'));
    return inside;
  }

  function literal() {
    const token = expect(tokens.shift());
    if (token.startsWith("'")) return token.slice(1, -1);
    expect(Number.isFinite(Number(token)));
    return Number(token);
  }

  function comparison() {
    if (tokens[0] === '(') return bracketed(anyOf);
    const read = expect(fields[tokens.shift()]);
    if (accept('IN')) {
      const values = bracketed(() => separated(',', literal));
      return (row) => values.includes(read(row));
    }
    const compare = expect(COMPARISONS[tokens.shift()?.toUpperCase()]);
    const value = literal();
    return (row) => compare(read(row), value);
  }

  function allOf() {
    const tests = separated('AND', comparison);
    return (row) => tests.every((test) => test(row));
  }

  function anyOf() {
    const tests = separated('OR', allOf);
    return (row) => tests.some((test) => test(row));
  }

  const test = anyOf();
  expect(tokens.length === 0);
  return test;
}
