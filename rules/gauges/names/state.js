import { STATE_BY_CODE } from '../../states.js';

const OLD_SPELLINGS = `ALA AL,ARIZ AZ,ARK AR,CALIF CA,COLO CO,FLA FL,ILL IL,IND IN,KANS KS,MASS MA,MICH MI,
MINN MN,MISS MS,MONT MT,NEBR NE,NEV NV,NMEX NM,OKLA OK,OREG OR,TENN TN,TEX TX,WIS WI,WYO WY`;

const CODE_BY_OLD_SPELLING = new Map(OLD_SPELLINGS.split(/,\s*/).map((pair) => pair.split(' ')));

/** "WA", or "AZ-CA" on a border. */
export const isStateCode = (text) => text.split(/[-/]/).every((part) => STATE_BY_CODE.has(part));

function stateOf(ending, rest) {
  const key = ending.toUpperCase();
  if (!isStateCode(key)) return CODE_BY_OLD_SPELLING.get(key);
  if (rest.endsWith(',')) return key;
  // With no comma, "Elm Ct" is a street and "Marianna 2 NE" is two miles northeast of a town.
  return ending === key && !(key === 'NE' && /\d$/.test(rest)) ? key : undefined;
}

/** Takes an abbreviated state off the end of a name: `{rest, state}`, with its code or ''. */
export function splitState(name) {
  const words = name.replace(/,$/, '').split(' ');
  for (const length of [1, 2]) {
    const rest = words.slice(0, -length).join(' ');
    const state = stateOf(words.slice(-length).join('').replaceAll('.', ''), rest);
    if (rest && state) return { rest, state };
  }
  return { rest: name, state: '' };
}
