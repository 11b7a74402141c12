// A sample gauge's past: daily means, annual peaks and crests. Its last weeks are the means of its readings.
import { dateOf, waterYearOf } from '../../../../rules/history/days.js';
import { DAY, HOUR } from '../../../../rules/time.js';
import { roundFlow } from './hydrographs.js';
import { createDice, noise } from './random.js';

const DAYS_FROM_READINGS = 35;
const STORMS_PER_DAY = 0.04;
const STORM_LASTS_DAYS = 8;
const CREST_OVER_MEAN = 1.25;

export function createRecords({ seed, hydrographs, now }) {
  const [spells, storms] = ['past spells', 'past storms'].map((topic) => createDice(seed, topic));
  const today = Math.floor(now / DAY);

  function pastMean(gauge, day) {
    const river = gauge.cell.river.levelPath;
    let surge = 0;
    for (let age = 0; age < STORM_LASTS_DAYS; age++) {
      const rarity = storms(day - age, river) / STORMS_PER_DAY;
      if (rarity < 1) surge += -2.5 * Math.log(rarity) * Math.exp(-age / 1.7);
    }
    if (gauge.kind === 'dry') return gauge.cell.drainageSqMi * Math.max(0, surge - 3);
    const spell = 0.7 * noise(spells, day / 120, river) + 0.3 * noise(spells, day / 14, -river);
    return hydrographs.medianAt(gauge, day * DAY) * Math.exp(spell) * (0.85 + surge);
  }

  function recentMean(gauge, day) {
    const from = day * DAY - (gauge.site.lon / 15) * HOUR;
    const flows = hydrographs.readings(gauge, 'flow', from, from + DAY).map(({ value }) => value);
    return flows.includes(null) ? null : roundFlow(flows.reduce((sum, flow) => sum + flow) / flows.length);
  }

  function peaksOf(gauge, firstDay) {
    const highest = new Map();
    for (let day = firstDay; day < today - 365; day++) {
      const cfs = CREST_OVER_MEAN * pastMean(gauge, day);
      const year = Math.floor((day + 92) / 365.2425);
      if (cfs > (highest.get(year)?.cfs ?? 0)) highest.set(year, { day, cfs });
    }
    const peaks = [...highest.values()].map(({ day, cfs }) => ({
      date: dateOf(day),
      cfs: roundFlow(cfs),
      heightFt: hydrographs.heightAt(gauge, cfs),
      qualifiers: [],
    }));
    return [...new Map(peaks.map((peak) => [waterYearOf(peak.date), peak])).values()];
  }

  return function recordOf(gauge) {
    if (!gauge?.site.params.includes('flow')) return null;
    const years = gauge.kind === 'noMedian' ? 2 : 12 + Math.floor(gauge.quirk * 20);
    const firstDay = today - years * 365;
    return {
      firstDay,
      meanOn: (day) =>
        day > today - DAYS_FROM_READINGS ? recentMean(gauge, day) : roundFlow(pastMean(gauge, day)),
      peaks: () => peaksOf(gauge, firstDay),
      crests: () =>
        peaksOf(gauge, firstDay).map(({ date, cfs, heightFt }) => ({
          occurredTime: `${date}T00:00:00Z`,
          stage: heightFt,
          flow: cfs,
          preliminary: 'O',
          olddatum: false,
        })),
    };
  };
}
