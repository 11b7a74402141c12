// The server side of --live and --replay, with a bare page in Metro's place.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startBackend } from '../../dev/command/backend.js';
import { openFrontDoor } from '../../dev/command/frontDoor.js';
import { chooseMode } from '../../dev/command/modes.js';
import { readOptions } from '../../dev/command/options.js';
import { dropDatabase } from '../../dev/server/databases.js';
import { startFeeds } from '../../dev/server/feeds/index.js';
import { createSampleWorld } from '../../dev/server/world/sample.js';
import { QUARTER_HOUR } from '../../rules/time.js';
import { testDatabaseName } from '../support/database.js';

const DATABASE_PREFIX = testDatabaseName();
const webApp = { html: async () => '<head></head>', files: (_request, _response, next) => next() };
const folder = mkdtempSync(path.join(os.tmpdir(), 'creekword-replay-'));

after(async () => {
  rmSync(folder, { recursive: true });
  for (const mode of ['live', 'replay']) await dropDatabase(`${DATABASE_PREFIX}_${mode}`, { force: true });
});

/** Starts a mode, and gives what its page and its map are told. */
async function lookAt(options, env) {
  const door = await openFrontDoor({ port: 0 });
  const parts = [door];
  const keep = (part) => {
    parts.unshift(part);
    return part;
  };
  try {
    const mode = chooseMode(options, env);
    const feeds = keep(await mode.startFeeds());
    await startBackend({ mode, feeds, env: { DATABASE_PREFIX }, door, webApp, keep });
    const html = await (await fetch(door.url)).text();
    const answer = await (await fetch(`${door.url}/gauges?bbox=-78,38,-76,40`)).json();
    return { ...answer, page: JSON.parse(html.match(/\{.*\}/)), host: door.server.address().address };
  } finally {
    for (const part of parts) await part.close?.();
  }
}

function record(siteId, cfs) {
  const write = (file, text) => writeFileSync(path.join(folder, file), text);
  write('sites.csv', `site_no,name,lat,lon,state,huc,drainage_sq_mi\n${siteId},MILL CR,39,-77,MD,,`);
  write('medians.csv', `site_no,month,day,p50,p10,p25,p75,p90,n_years,source\n${siteId},5,1,100,,,,,30,`);
  write(
    'readings.csv.gz',
    gzipSync(`site_no,parameter,time,value,qualifier\n${siteId},00060,2024-05-01T14:15:00Z,${cfs},P`),
  );
}

test('--live reads the feeds and tiles that the environment names, with no notice', async (t) => {
  const feeds = await startFeeds({ world: createSampleWorld({ gaugeCount: 20 }) });
  t.after(feeds.close);
  const MAP_TILES_URL = `${feeds.url}/tiles/{z}/{x}/{y}`;
  const { gauges, notice, page, host } = await lookAt({ live: true }, { ...feeds.env, MAP_TILES_URL });

  assert.equal(gauges.find((gauge) => gauge.siteId === '01646500').latestCfs, 8120);
  assert.equal(notice, null);
  assert.deepEqual([page.storageName, page.tilesUrl, host], ['live', MAP_TILES_URL, '127.0.0.1']);
});

test('--replay ends now, is marked, and starts from an empty database each time', async () => {
  record('01000001', 400);
  const first = await lookAt({ replayFolder: folder });
  const [gauge] = first.gauges;
  assert.deepEqual([gauge.latestCfs, gauge.flowClass, first.notice], [400, 'veryHigh', 'Replayed data']);
  assert.ok(Date.parse(first.fetchedAt) - Date.parse(gauge.latestAt) < 2 * QUARTER_HOUR);
  assert.equal(first.page.storageName, `replay-${path.basename(folder)}`);

  record('01000002', 100);
  const second = await lookAt({ replayFolder: folder });
  assert.deepEqual(
    second.gauges.map(({ siteId }) => siteId),
    ['01000002'],
  );
});

test('--until ends the recording at a time in any zone, and names one that cannot be used', async () => {
  record('01000001', '400,P\n01000001,00060,2024-05-01T14:30:00Z,100');
  const until = (time) => readOptions(['--replay', folder, '--until', time], {});
  const { gauges } = await lookAt(until('2024-05-01T10:20-04:00'));
  assert.equal(gauges[0].latestCfs, 400);

  assert.throws(() => until('May 1'), /--until is "May 1". Expected a time such as/);
  await assert.rejects(lookAt(until('2024-04-01T00:00Z')), /has no readings up to 2024-04-01/);
});

test('--replay names a damaged file', async () => {
  record('01000001', 400);
  writeFileSync(path.join(folder, 'readings.csv.gz'), 'not compressed');
  await assert.rejects(lookAt({ replayFolder: folder }), {
    name: 'StartError',
    message: /readings\.csv\.gz/,
  });
});
