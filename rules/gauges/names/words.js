// A word is `{text, key, dotted, gap}`: as published, in capitals, whether a period ends it, and the
// punctuation and space that follow it.

export const LOCK_AND_DAM = /\bL ?[&/] ?D(?![A-Z])\.?/gi;

/** Applied in order, so that every name is spaced and punctuated the same way. */
const TIDYING = [
  [/[`‘’ʼʽ´‛]/g, "'"],
  [/@/g, ' at '],
  [/\bU\. ?S\b\.?/gi, 'US '],
  [/\b([NS])\.([EW])\./g, '$1$2 '],
  [LOCK_AND_DAM, 'Lock and Dam '],
  [/\b(HWY|RTE|RT)-?(?=\d)/gi, '$1 '],
  [/\b(MC) (?=[A-Z]{3})/gi, '$1'],
  [/\bD[ ']?ALENE\b/gi, "d'Alene"],
  [/([A-Z])\.(?=\w)/gi, '$1. '],
  [/(\d),(?=\d{3}\b)/g, '$1'],
  [/,/g, ', '],
  [/\(/g, ' ('],
  [/\)(?=\w)/g, ') '],
  [/\s+/g, ' '],
  [/\( /g, '('],
  [/ (?=[,)])/g, ''],
];

export const tidy = (name) => TIDYING.reduce((text, [from, to]) => text.replace(from, to), name).trim();

export function splitWords(name) {
  return [...name.matchAll(/([^ ,()/]+|^(?=\())([ ,()/]*)/g)].map(([, written, gap]) => {
    const text = written.replace(/\.$/, '');
    return { text, key: text.toUpperCase(), dotted: text !== written, gap };
  });
}

export const wordSet = (list) => new Set(list.trim().split(/\s+/));

export const isNumber = (key) => /^[\d.]*\d$/.test(key);

/** The words that end a river's name and begin its place. */
export const LOCATORS = wordSet('AT NEAR ABOVE BELOW UPSTREAM DOWNSTREAM');

export const DIRECTIONS = wordSet('NORTH SOUTH EAST WEST NORTHEAST NORTHWEST SOUTHEAST SOUTHWEST');

export const SIDES = wordSet('NORTH SOUTH EAST WEST MIDDLE');

export const FORKS = wordSet('F FK FRK FORK B BR BRANCH PRONG');

export const WATERS = wordSet('RIVER CREEK BROOK STREAM RUN FORK BRANCH BAYOU CANAL LAKE BAY');
