// A faulty sensor can send any number. These bounds, in cfs, feet and °C, leave out USGS's sentinel of -999999.
const BOUNDS = {
  flow: { least: -900_000, most: 5_000_000 },
  // Some gauges give their height above sea level.
  height: { least: -500, most: 15_000 },
  temperature: { least: -5, most: 100 },
};

export const isPossible = (param, value) => value >= BOUNDS[param].least && value <= BOUNDS[param].most;
