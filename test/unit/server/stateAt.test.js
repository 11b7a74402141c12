import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { areaOf } from '../../../rules/geo.js';
import { stateAt } from '../../../server/domain/stateAt.js';
import { needsShared, sharedPath } from '../../support/shared.js';

const nameAt = (lat, lon) => stateAt({ lat, lon })?.name ?? null;

test('an area takes the name of its state, on islands and just offshore too', () => {
  assert.equal(nameAt(46.85, -114), 'Montana');
  assert.equal(nameAt(44.6, -124.1), 'Oregon');
  assert.equal(nameAt(52.9, 173.1), 'Alaska');
  assert.equal(nameAt(22.05, -159.35), 'Hawaii');
  assert.equal(nameAt(18.3, -66.5), 'Puerto Rico');
});

test('Toronto, Monterrey, London and the open sea have none', () => {
  assert.equal(nameAt(43.7, -79.4), null);
  assert.equal(nameAt(25.7, -100.3), null);
  assert.equal(nameAt(51.5, -0.1), null);
  assert.equal(nameAt(0, 0), null);
});

test("no real gauge's area counts as abroad", needsShared, () => {
  const text = readFileSync(sharedPath('rivers', 'national', 'sites.csv'), 'utf8');
  const sites = Papa.parse(text, { header: true, dynamicTyping: true }).data.filter((site) => site.lat);
  assert.ok(sites.length > 12_000);
  assert.deepEqual(
    sites.filter((site) => !stateAt(areaOf(site))),
    [],
  );
});
