// The real `npm run check:feeds` process, with every feed address set to a stand-in.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { after, test } from 'node:test';
import { projectPath } from '../../../dev/paths.js';
import { startFeeds } from '../../../dev/server/feeds/index.js';
import { createSampleWorld } from '../../../dev/server/world/sample.js';
import { scriptedWorld } from '../gauges/gaugeStack.js';

const SERVICES = ['usgs', 'statistics', 'fabric', 'nldi', 'nwps', 'weather', 'nws', 'colorado', 'corps'];

const sample = createSampleWorld({ gaugeCount: 60 });
const others = scriptedWorld({
  'CODWR-ARKWELCO': { name: 'ARKANSAS RIVER NEAR WELLSVILLE', flow: 800, height: 4 },
  'USACE-LRNCETT1': { district: 'LRN', code: 'CETT1', flow: 250 },
});
const inEither =
  (read) =>
  (siteId, ...rest) =>
    (others.site(siteId) ? others : sample)[read](siteId, ...rest);
const world = { ...sample, coloradoSites: others.coloradoSites, damSites: others.damSites };
for (const read of ['latest', 'readings', 'normals']) world[read] = inEither(read);

const feeds = await startFeeds({ world });
after(feeds.close);

/** It runs with no database and no key, in a folder that has no .env file. */
const check = (settings) =>
  new Promise((resolve) => {
    const options = { cwd: import.meta.dirname, env: { ...feeds.env, ...settings } };
    execFile(process.execPath, [projectPath('server', 'check-feeds.js')], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

test('it times one full-size request of each kind, and says that the answers fit', async () => {
  const { code, stdout } = await check();
  assert.equal(code, 0, stdout);
  assert.match(stdout, /^ok +NOAA gauge +[\d.]+ s +floods at 10 ft$/m);
  assert.match(stdout, /^ok +USGS last hours .* of \d{3} series$/m);
  assert.match(stdout, /^ok +USGS 14 days .*readings: \d{5} of 2\d series$/m);
  assert.match(stdout, /^ok +USACE catalog .*sites: 2$/m);
  assert.match(stdout, /^ok +Colorado DWR 14 days .*readings: 2\d{3} of 2 series$/m);
  assert.match(stdout, /^ok +Colorado DWR daily records .*daily means: \d{5},/m);
  assert.match(stdout, /\n(\d+) of \1 answers fit/);
  const asked = new Set(feeds.requests.map(({ service }) => service));
  assert.deepEqual(
    SERVICES.filter((service) => !asked.has(service)),
    [],
  );
  assert.ok(
    feeds.requests.filter(({ service }) => service === 'usgs').length < 15,
    'USGS allows 50 without a key',
  );
});

test('it names each answer that does not fit, an empty one too, and carries on', async () => {
  for (const service of SERVICES) feeds.setFault(service, { kind: 'empty' });
  feeds.setFault('usgs', { kind: 'refusedKey', match: 'latest-continuous' });
  feeds.setFault('nws', { kind: 'html' });
  const { code, stdout } = await check({ USGS_API_KEY: 'not-to-be-printed' });
  assert.equal(code, 1);
  assert.match(stdout, /^FAIL +USGS latest values .*USGS refused our key/m);
  assert.match(stdout, /^FAIL +NOAA catalog .*No sites could be read/m);
  assert.match(stdout, /^FAIL +NWS alerts .*not JSON/m);
  assert.match(stdout, /^FAIL +USGS 14 days .*Not asked/m);
  assert.match(stdout, /^ok +USGS catalog/m);
  assert.doesNotMatch(stdout, /not-to-be-printed/);
});

test('it names a bad setting, and asks nothing', async () => {
  feeds.requests.length = 0;
  const { code, stderr } = await check({ NWS_URL: 'not an address' });
  assert.deepEqual([code, feeds.requests.length], [1, 0]);
  assert.match(stderr, /NWS_URL must be an http or https address/);
});
