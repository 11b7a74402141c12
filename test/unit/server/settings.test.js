import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../../server/settings.js';

const REQUIRED = { DATABASE_URL: 'postgres://localhost/creekword', USGS_API_KEY: 'key' };

test('a blank setting takes its default, and stray spaces and slashes make no difference', () => {
  const settings = readSettings({
    ...REQUIRED,
    PORT: '',
    USGS_URL: ' http://127.0.0.1:9/usgs/ ',
    NOTICE: ' ',
  });
  assert.equal(settings.port, 3000);
  assert.equal(settings.usgsUrl, 'http://127.0.0.1:9/usgs');
  assert.equal(settings.notice, null);
  assert.equal(settings.requestsPerMinute, 600);
  assert.equal(settings.trustProxy, 'loopback, linklocal, uniquelocal');
});

test('TRUST_PROXY is a count of proxies or a list of subnets', () => {
  const read = (value) => readSettings({ ...REQUIRED, TRUST_PROXY: value }).trustProxy;
  assert.deepEqual(['2', 'false', '10.0.0.0/8, loopback'].map(read), [2, 0, '10.0.0.0/8, loopback']);
  assert.throws(() => read('true'), /TRUST_PROXY must be the number of proxies/);
});

test('the USGS key and the database are required unless the caller waives them', () => {
  const env = { DATABASE_URL: REQUIRED.DATABASE_URL };
  assert.throws(() => readSettings(env), /USGS_API_KEY is required: get a free key/);
  assert.equal(readSettings(env, { requireUsgsKey: false }).usgsApiKey, null);
  assert.throws(() => readSettings({}, { requireUsgsKey: false }), /DATABASE_URL is required/);
  assert.equal(readSettings({ USGS_API_KEY: 'key' }, { requireDatabase: false }).databaseUrl, null);
});

test('every fault is named at once, without repeating a value', () => {
  const env = {
    DATABASE_URL: 'mysql://me:hunter2@localhost',
    PORT: 'eighty',
    USGS_API_KEY: '“hunter2”',
    NWS_URL: 'localhost:9',
    REQUESTS_PER_MINUTE: '0',
  };
  assert.throws(
    () => readSettings(env),
    ({ message }) =>
      Object.keys(env).every((name) => message.includes(`${name} must be`)) && !/hunter2/.test(message),
  );
});
