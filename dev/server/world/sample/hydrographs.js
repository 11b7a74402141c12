// What a sample gauge reads at any moment: its season, times a slow wet or dry spell, plus storms.
import { DAY, floorTo, HOUR, MINUTE, QUARTER_HOUR } from '../../../../rules/time.js';
import { dailyMelt, seasonalFlow, seasonalWarmth } from './climate.js';
import { POTOMAC_LATEST, POTOMAC_MEDIAN_CFS, potomacFlow } from './potomac.js';
import { createDice, noise } from './random.js';
import { surge, travelTime } from './storms.js';

const UPLINK_DELAY = 10 * MINUTE;

const roundTo = (value, perUnit) => Math.round(value * perUnit) / perUnit;

/** Three significant figures and at most two decimals, as USGS publishes flow. */
export function roundFlow(cfs) {
  if (cfs < 100) return roundTo(cfs, cfs < 10 ? 100 : 10);
  let unit = 1;
  while (cfs >= 1000 * unit) unit *= 10;
  return Math.round(cfs / unit) * unit;
}

/** The depth of water that carries a flow. */
export const depthFt = (cfs) => 0.3 * Math.cbrt(cfs);

function heightAt({ kind, quirk }, cfs) {
  const bedFt = kind === 'potomac' ? POTOMAC_LATEST.height - depthFt(POTOMAC_LATEST.flow) : 0.3 + 3 * quirk;
  return roundTo(bedFt + depthFt(cfs), 100);
}

function temperatureAt({ site, quirk }, time) {
  const afternoon = Math.cos(2 * Math.PI * (time / DAY + site.lon / 360 - 16 / 24));
  return roundTo(Math.max(1, seasonalWarmth(site.lat, time) + 2 * quirk) + 0.8 * afternoon, 10);
}

const isIced = ({ kind, site, quirk }, time) =>
  kind === 'iced' || (kind === 'freezes' && seasonalWarmth(site.lat, time) < -2 * quirk);

/** A power dam runs its turbines through the afternoon and evening. Another lets out an even flow. */
function releaseShare({ site, quirk }, time) {
  const hour = (((time / HOUR + site.lon / 15) % 24) + 24) % 24;
  if (quirk > 0.4) return 1;
  return hour >= 13 && hour < 21 ? 2.4 : 0.3;
}

// Dams report hourly.
const stepOf = ({ kind }) => (kind === 'release' ? HOUR : QUARTER_HOUR);

/** Most gauges send once an hour, each at its own minute. */
function lastSentAt({ kind, quirk }, nowMs) {
  if (kind === 'potomac') return nowMs;
  const minute = Math.floor(quirk * 60) * MINUTE;
  const silence = { stale: 5 * HOUR, silent: 3 * DAY }[kind] ?? 0;
  return floorTo(nowMs - minute, HOUR) + minute - silence;
}

export function createHydrographs({ seed, storms, potomacCell, now }) {
  const spells = createDice(seed, 'spells');

  // The whole Potomac keeps step with its one fixed gauge, whatever the season and the weather.
  const isOnPotomac = (cell) => cell.river === potomacCell.river;
  const shareOfPotomac = (cell) => cell.basin.cfs / potomacCell.basin.cfs;

  function medianAt({ kind, cell }, time) {
    if (isOnPotomac(cell)) return POTOMAC_MEDIAN_CFS * shareOfPotomac(cell);
    return kind === 'dry' ? 0 : cell.basin.cfs * seasonalFlow(cell.basin.lat, time);
  }

  /** Flow over the median between storms. Droughts drift east, and a small river has moods of its own. */
  function baseRatioAt({ basin, river }, time) {
    const x = basin.lon / 5 - time / (20 * DAY);
    const y = basin.lat / 4;
    const spell =
      0.85 * noise(spells, x - 0.4 * y, y - 0.3 * x) + 0.35 * noise(spells, 2 * (x + y), 2 * (y - x));
    const drought = Math.max(0, -spell - 0.22);
    const mood = noise(spells, time / (30 * DAY), river.levelPath) / (river.mouth.order - 1);
    const daily = 0.015 * Math.sin(2 * Math.PI * (time / DAY + basin.lon / 360));
    return Math.exp(0.2 * spell - 6 * drought * drought + mood + daily);
  }

  /** Flow as a function of time, good between `from` and `to`. */
  function flowCurve(gauge, from, to) {
    const { kind, cell, script } = gauge;
    if (script) return (time) => medianAt(gauge, time) * (script.ratio + surge(script.rises, time - now));
    if (isOnPotomac(cell)) {
      const lead = travelTime(potomacCell.basin) - travelTime(cell.basin);
      return (time) => shareOfPotomac(cell) * potomacFlow(time + lead, now);
    }
    if (kind === 'release') return (time) => medianAt(gauge, floorTo(time, DAY)) * releaseShare(gauge, time);
    const rises = storms.risesAt(cell, from, to);
    if (kind === 'dry') return (time) => cell.drainageSqMi * Math.max(0, surge(rises, time) - 1);
    return (time) =>
      medianAt(gauge, time) * (baseRatioAt(cell, time) * dailyMelt(cell, time) + surge(rises, time));
  }

  /** High water is muddy. */
  function turbidityAt(gauge, flowAt, t) {
    const ratio = flowAt(t) / (medianAt(gauge, t) || gauge.cell.drainageSqMi);
    return roundTo(Math.min(1500, 0.6 + (1 + 5 * gauge.quirk) * ratio ** 2.6), 10);
  }

  function readingAt(gauge, param, flowAt, t) {
    if (param === 'temperature') return { t, value: temperatureAt(gauge, t), qualifier: null };
    if (gauge.kind === 'broken') return { t, value: null, qualifier: 'EQUIP' };
    if (param === 'turbidity') return { t, value: turbidityAt(gauge, flowAt, t), qualifier: null };
    if (param === 'height') return { t, value: heightAt(gauge, flowAt(t)), qualifier: null };
    if (isIced(gauge, t)) return { t, value: null, qualifier: 'ICE' };
    return { t, value: roundFlow(flowAt(t)), qualifier: null };
  }

  function readings(gauge, param, from, to) {
    if (!gauge?.site.params.includes(param)) return [];
    const flowAt = flowCurve(gauge, from, to);
    const found = [];
    const step = stepOf(gauge);
    for (let t = Math.ceil(from / step) * step; t <= to; t += step) {
      found.push(readingAt(gauge, param, flowAt, t));
    }
    return found;
  }

  function latest(gauge, param, nowMs) {
    if (!gauge?.site.params.includes(param)) return null;
    const t = floorTo(lastSentAt(gauge, nowMs) - UPLINK_DELAY, stepOf(gauge));
    const [reading] = readings(gauge, param, t, t);
    // Even on a clock set back before the world was made.
    return gauge.kind === 'potomac' ? { ...reading, value: POTOMAC_LATEST[param] ?? reading.value } : reading;
  }

  function normals(gauge, month, day) {
    if (!gauge?.site.params.includes('flow') || gauge.kind === 'noMedian') return null;
    const median = medianAt(gauge, Date.UTC(2024, month - 1, day, 12));
    const [p10, p25, p50, p75, p90] = [0.38, 0.62, 1, 1.6, 2.7].map((ratio) => roundFlow(ratio * median));
    return { p10, p25, p50, p75, p90, years: 12 + Math.floor(gauge.quirk * 85) };
  }

  return { readings, latest, normals, medianAt, heightAt };
}
