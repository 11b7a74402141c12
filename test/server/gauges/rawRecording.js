// What a recording should come to, worked out from its files with none of the product's code.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** A Map from the id of each site that is live at `end` to `{state, medians, flow, height}`. */
export function readRecording(folder, end) {
  const table = (name) =>
    Papa.parse(readFileSync(join(folder, name), 'utf8'), { header: true, skipEmptyLines: true }).data;
  const placed = table('sites.csv').filter(({ lat }) => lat);
  const sites = new Map(placed.map((site) => [site.site_no, { ...site, medians: [], flow: [], height: [] }]));
  for (const row of table('medians.csv')) sites.get(row.site_no)?.medians.push(row);

  const since = new Date(end - 15 * DAY).toISOString();
  const text = String(gunzipSync(readFileSync(join(folder, 'readings.csv.gz'))));
  for (const [, siteId, code, time, value] of text.matchAll(/^(\d+),(\d+),([^,]+),([^,]*)/gm)) {
    if (time < since) continue;
    const row = { t: Date.parse(time), value: value === '' ? null : Number(value) + 0 };
    sites.get(siteId)?.[code === '00060' ? 'flow' : 'height'].push(row);
  }
  for (const [siteId, site] of sites) {
    for (const param of ['flow', 'height']) if (site[param].at(-1)?.t < end - 14 * DAY) site[param] = [];
    if (site.flow.length + site.height.length === 0) sites.delete(siteId);
  }
  return sites;
}

/** For each quarter-hour of 14 days, the nearest value within 7.5 minutes. */
export function expectedChart(rows, end) {
  const nearest = new Map();
  for (const row of rows) {
    const slot = Math.round(row.t / (15 * MINUTE)) * 15 * MINUTE;
    if (!(Math.abs(nearest.get(slot)?.t - slot) <= Math.abs(row.t - slot))) nearest.set(slot, row);
  }
  return Array.from({ length: 1344 }, (_, n) => nearest.get(end - (1343 - n) * 15 * MINUTE)?.value ?? null);
}

function classAt(medians, flow, localTime) {
  const day = Math.floor(localTime / DAY) * DAY;
  const daysOff = (row) => Math.abs(Date.UTC(row.month > 6 ? 2025 : 2026, row.month - 1, row.day) - day);
  const nearest = medians.reduce((best, row) => (daysOff(row) < daysOff(best) ? row : best), medians[0]);
  if (!nearest || nearest.n_years < 5 || flow === null) return 5;
  const ratio = Number((flow / (Number(nearest.p50) || 1)).toFixed(9));
  if (Number(nearest.p50) === 0 && ratio < 1.5) return 2;
  return [ratio >= 0.25, ratio >= 0.75, ratio >= 1.5, ratio > 3].filter(Boolean).length;
}

/** `[value, value exactly 3 hours before]` of the newest row in the 2 hours up to a time. */
function changeAt(rows, time) {
  const row = rows.findLast(({ t }) => t <= time && t >= time - 2 * HOUR);
  return [row?.value ?? null, rows.find(({ t }) => t === row?.t - 3 * HOUR)?.value ?? null];
}

function risingAt([flow, flowBefore], [height, heightBefore]) {
  if ((flow !== null && flowBefore === null) || (height !== null && heightBefore === null)) return '.';
  const feet = Number((height - heightBefore).toFixed(6));
  if (flow === null) return Number(height !== null && feet > 0.1);
  const byHeight = height !== null && (feet >= 1 || (feet > 0.1 && flow > flowBefore));
  return Number(Number((flow - 1.05 * flowBefore).toFixed(9)) > 0 || byHeight);
}

/** `{classes, rising}`, a digit an hour. A dot leaves open a step near a gap, a glitch, a tide or a zone's midnight. */
export function expectedWeek({ medians, flow, height, lon }, end) {
  const week = { classes: '', rising: '' };
  const reverses = flow.some(({ value }) => value < 0);
  for (let time = end - 167 * HOUR; time <= end; time += HOUR) {
    const [flows, heights] = [flow, height].map((rows) =>
      rows.filter(({ t }) => t > time - 6 * HOUR && t <= time + HOUR),
    );
    const values = flows.flatMap(({ value }) => value ?? []);
    const jumps = values.some((value, at) => value > 2 * values[at - 1] || value < values[at - 1] / 2);
    const [cfs] = changeAt(flows, time);
    const zones = lon > -118.5 ? [7, 8] : [8];
    const classes = new Set(zones.map((hours) => classAt(medians, cfs, time - hours * HOUR)));
    week.classes += reverses || jumps || classes.size > 1 ? '.' : [...classes][0];
    week.rising += reverses || jumps ? '.' : risingAt(changeAt(flows, time), changeAt(heights, time));
  }
  return week;
}
