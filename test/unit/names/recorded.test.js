import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { displayName } from '../../../rules/gauges/names/index.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const readRows = (path) =>
  Papa.parse(readFileSync(sharedPath(path), 'utf8'), { header: true, skipEmptyLines: true }).data;

const usgsGauges = () =>
  readRows('rivers/national/sites.csv').map((row) => ({
    siteId: row.site_no,
    name: row.name,
    stateCd: row.state || null,
  }));

const noaaNames = () =>
  readRows('recordings/noaa/EDITED-all-gauges-report-2024-07.csv').map((row) => row['location name']);

test('every USGS and NOAA name has a river, and no common abbreviation is left', needsShared, () => {
  const names = [...usgsGauges().map(({ name }) => name), ...noaaNames()];
  const shown = names.map(displayName);
  const isFaulty = ({ river, place }) =>
    !river || [river, place].some((text) => /(^| )(nr|blw?|abv|ck|rv|hwy)( |$)| {2}|,,| ,|[ ,]$/i.test(text));
  assert.deepEqual(shown.filter(isFaulty), []);
  assert.ok(shown.filter(({ place }) => place).length > 0.99 * names.length);
});
