const STATES_BY_ZONE = {
  AST: 'PR VI',
  EST: 'CT DC DE GA IN MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV',
  CST: 'AL AR IA IL KS LA MN MO MS ND OK TX WI',
  MST: 'AZ CO ID MT NM UT WY',
  PST: 'CA NV OR WA',
  AKST: 'AK',
  HST: 'HI',
};

export const STANDARD_OFFSET_HOURS = { AST: -4, EST: -5, CST: -6, MST: -7, PST: -8, AKST: -9, HST: -10 };

function zoneAt({ lat, lon }) {
  if (lon < -129) return lat < 30 ? 'HST' : 'AKST';
  if (lon < -114.5) return 'PST';
  if (lon < -101) return 'MST';
  if (lon < -85.3) return 'CST';
  return lat < 20 ? 'AST' : 'EST';
}

/** The zone of most of the state. Evenly split states, and sites without one, go by position. */
export function timeZoneOf(stateCd, point) {
  const abbreviation =
    Object.keys(STATES_BY_ZONE).find((zone) => STATES_BY_ZONE[zone].includes(stateCd)) ?? zoneAt(point);
  return { abbreviation, daylightSaving: stateCd !== 'AZ' && !['HST', 'AST'].includes(abbreviation) };
}
