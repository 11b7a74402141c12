// Each quantity that a gauge measures. An entry here is fetched from USGS, stored and served in charts.

/**
 * - `unit`: of every value in code and on the wire.
 * - `least`, `most`: a faulty sensor can send any number. Outside these it is no value, and neither is -999999.
 * - `usgs`: USGS's codes, the preferred first, and its spelling of the unit.
 * - `main`: it can be a gauge's big number, and a site needs one of these to be a gauge.
 */
export const PARAMETERS = {
  flow: {
    name: 'Flow',
    unit: 'cfs',
    main: true,
    least: -900_000,
    most: 5_000_000,
    usgs: { codes: ['00060'], unit: 'ft^3/s' },
  },
  height: {
    name: 'Height',
    unit: 'ft',
    main: true,
    // Some gauges give their height above sea level, as 63160 always is.
    least: -500,
    most: 15_000,
    usgs: { codes: ['00065', '63160'], unit: 'ft' },
  },
  temperature: {
    name: 'Water temperature',
    shortName: 'Temp',
    unit: '°C',
    main: false,
    least: -5,
    most: 100,
    usgs: { codes: ['00010'], unit: 'degC' },
  },
  turbidity: {
    name: 'Turbidity',
    unit: 'FNU',
    main: false,
    // In clear water a sensor can read a little under zero.
    least: -5,
    most: 100_000,
    usgs: { codes: ['63680'], unit: '_FNU' },
  },
};

export const PARAMS = Object.keys(PARAMETERS);
export const MAIN_PARAMS = PARAMS.filter((param) => PARAMETERS[param].main);

/** `{flow, height, ...}`, each from `valueOf(param)`. */
export function perParam(valueOf, params = PARAMS) {
  const values = {};
  for (const param of params) values[param] = valueOf(param);
  return values;
}

export const isPossible = (param, value) =>
  value >= PARAMETERS[param].least && value <= PARAMETERS[param].most;
