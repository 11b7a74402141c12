import { displayName } from './names/index.js';

// "Below Lake Creek" and "at Dam Road" name no dam.
const NOT_A_NAMESAKE = String.raw`(?! (creek|brook|run|river|branch|fork|canyon|gulch|wash|road|street|avenue|drive)\b)`;
const WORKS = String.raw`(dam|spillway|power ?(house|plant)|hydro ?plant)\b${NOT_A_NAMESAKE}`;
const POOL = String.raw`reservoir\b${NOT_A_NAMESAKE}`;
const WORDS_BETWEEN = String.raw`(?:(?!(?:above|near|at|below) )[^ ,]+ ){0,4}`;

const BELOW_DAM = new RegExp(
  [
    String.raw`\b(below|downstream( of| from)?) ${WORDS_BETWEEN}(${WORKS}|${POOL})`,
    String.raw`\bat (?!beaver dam)${WORDS_BETWEEN}${WORKS}`,
    String.raw`\b(tailwater|tailrace|(dam|reservoir) (outflow|outlet|release))\b`,
  ].join('|'),
  'i',
);

// Most names have none of these, and are spared the spelling out.
const MAY_NAME_ONE = /dam|\bdm\b|l ?& ?d|\br[es]|\bsp|power|\bph\b|hydro|tail|\btw\b/i;

/** Whether a gauge's published name puts it at or below a dam. Many gauges below one do not say so. */
export function isNamedBelowDam(name) {
  if (!MAY_NAME_ONE.test(name)) return false;
  const { river, place } = displayName(name);
  return BELOW_DAM.test(`${river} ${place}`);
}
