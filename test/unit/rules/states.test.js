import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { STATES, STATE_BY_CODE, STATE_BY_FIPS } from '../../../rules/states.js';

const atlas = createRequire(import.meta.url)('us-atlas/states-10m.json');

test('a FIPS code keeps its leading zero', () => {
  assert.deepEqual(STATE_BY_FIPS.get('06'), { fips: '06', code: 'CA', name: 'California' });
  assert.equal(STATE_BY_FIPS.get('6'), undefined);
});

test('each of the 56 states and territories has its own postal code', () => {
  assert.equal(STATE_BY_CODE.size, 56);
  assert.equal(STATE_BY_CODE.get('DC').name, 'District of Columbia');
  for (const { code } of STATES) assert.match(code, /^[A-Z]{2}$/);
});

test("numbers and names agree with the Census Bureau's atlas", () => {
  const { geometries } = atlas.objects.states;
  assert.equal(geometries.length, STATES.length);
  for (const { id, properties } of geometries) {
    assert.equal(
      STATE_BY_FIPS.get(id).name,
      properties.name.replace(/^(United States|Commonwealth of the) /, ''),
    );
  }
});
