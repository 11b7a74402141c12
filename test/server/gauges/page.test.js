import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, QUARTER_HOUR } from '../../../rules/time.js';
import { waitFor } from '../plumbing/waitFor.js';
import { scriptedWorld, START, startGauges } from './gaugeStack.js';

const PLACE = { lat: 48.4, lon: -121.6 };
const slot = (time) => time / QUARTER_HOUR;

const RIVERS = {
  12189500: { ...PLACE, name: 'SAUK RIVER NEAR SAUK, WA', flow: 6940, height: 6.5, median: 3000 },
  12000001: { name: '"><SCRIPT>ALERT(1)</SCRIPT> & CREEK NEAR <B>TOWN, WA', flow: 5 },
  12000002: { flow: 'ICE' },
  12000003: { flow: (time) => (time <= START - 5 * HOUR ? 100 : undefined) },
  // As much ink as a chart can hold.
  12000004: { flow: (time) => 100_000 + ((slot(time) * 7919) % 9973) * (slot(time) % 2 ? 3 : -3) },
};

async function pageAt(stack, path) {
  const response = await fetch(stack.url + path);
  const html = await response.text();
  const text = html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  return { status: response.status, type: response.headers.get('content-type'), html, text };
}

test('a gauge’s page', async (t) => {
  const stack = await startGauges(t, RIVERS, { env: { NOTICE: 'Sample data' } });
  const open = (siteId) => pageAt(stack, `/gauge/${siteId}`);

  await t.test('has the reading in the gauge’s zone, its warning, a chart and a preview', async () => {
    stack.feeds.setAlerts(PLACE, [{ event: 'Flood Warning', ends: START + 23 * HOUR }]);
    await stack.refreshFloods();
    const { html, text } = await open('USGS-12189500');
    assert.match(text, /Sauk River near Sauk, WA · USGS 12189500 · Sample data 6,940 cfs High · Steady/);
    assert.match(text, /Updated Jan 20, 12:00 PM PST · just now Flood Warning until Thu 11 AM\./);
    assert.match(text, /Flow in cfs, 7 days.* Sun Mon .*provisional/);
    assert.match(html, /aria-label="Flow chart, 7 days\. Latest 6,940 cfs at 12:00 PM/);
    assert.match(html, /og:title" content="Sauk River near Sauk, WA: 6,940 cfs"/);
    assert.match(
      html,
      /og:description" content="Flood Warning\. High, steady, as of Jan 20, 12:00 PM PST\. Sample data\."/,
    );
  });

  await t.test('keeps a name as text, and stays under 30 kB', async () => {
    assert.doesNotMatch((await open(12000001)).html, /<script|<b>|content="">/i);
    assert.ok(Buffer.byteLength((await open(12000004)).html) < 30_000);
  });

  await t.test('says when there is no number, an old one, or no gauge', async () => {
    assert.match((await open(12000002)).text, /Ice at the gauge.*no chart/);
    assert.match((await open(12000003)).text, /7:00 AM PST · 5 h ago · stale/);
    const { status, type, text } = await open('<nothing>');
    assert.deepEqual([status, type], [404, 'text/html; charset=utf-8']);
    assert.match(text, /No gauge here/);
  });

  await t.test('does not say that there is no forecast, of one that has not been fetched', async () => {
    assert.match((await open(12000004)).text, /No forecast/);
    stack.feeds.setForecast('12000001', { points: [{ t: START + 12 * HOUR, flow: 500, height: 3 }] });
    await stack.refreshFloods();
    assert.doesNotMatch((await open(12000001)).text, /No forecast/);
  });

  await t.test('keeps a warning that can no longer be checked', async () => {
    stack.feeds.setFault('nws', { kind: 'html' });
    await stack.advance(HOUR);
    assert.match((await open(12189500)).text, /Flood Warning when last checked, 12 PM/);
  });
});

test('a page says when a flood is above the record, and fetches no record to find out', async (t) => {
  const peaks = Array.from({ length: 12 }, (_, n) => ({
    date: `${2000 + n}-12-01`,
    cfs: 900 + n,
    heightFt: 5 + n / 10,
    qualifiers: [],
  }));
  const record = {
    firstDay: Math.floor(START / DAY) - 10,
    meanOn: () => 500,
    peaks: () => peaks,
    crests: () => [],
  };
  const world = { ...scriptedWorld({ 12189500: RIVERS[12189500] }), record: () => record };
  const stack = await startGauges(t, {}, { world });
  stack.feeds.setForecast('12189500', {
    points: [],
    floodStages: { action: 3, minor: 4, moderate: 5, major: 6 },
  });
  await stack.refreshFloods();
  await stack.call('/gauges/12189500/outlook');
  stack.takeRequests();
  assert.match((await pageAt(stack, '/gauge/12189500')).text, /Major flooding now\./);
  assert.deepEqual(
    stack.takeRequests().filter((url) => /daily|peaks/.test(url)),
    [],
  );

  await waitFor(async () => (await stack.call('/gauges/12189500/history')).status === 200);
  assert.match((await pageAt(stack, '/gauge/12189500')).text, /Major flooding now, above the record\./);
});

test('the app-link files are served once their settings are given', async (t) => {
  const stack = await startGauges(t, { 12189500: RIVERS[12189500] });
  const FILES = ['apple-app-site-association', 'assetlinks.json'];
  const fetchAll = (server) => Promise.all(FILES.map((name) => pageAt(server, `/.well-known/${name}`)));
  assert.deepEqual(
    (await fetchAll(stack)).map(({ status }) => status),
    [404, 404],
  );

  const prints = ['ab', '0F'].map((byte) => Array(32).fill(byte).join(':'));
  const env = { APPLE_APP_ID: 'A1B2C3D4E5.app.creekword', ANDROID_CERT_SHA256: prints.join(', ') };
  const [apple, android] = await fetchAll(await stack.addServer({ env }));
  assert.match(`${apple.type} ${android.type}`, /^application\/json.* application\/json/);
  assert.deepEqual(JSON.parse(apple.html).applinks.details, [
    { appIDs: [env.APPLE_APP_ID], components: [{ '/': '/gauge/*' }] },
  ]);
  assert.deepEqual(JSON.parse(android.html)[0].target, {
    namespace: 'android_app',
    package_name: 'app.creekword',
    sha256_cert_fingerprints: prints.map((print) => print.toUpperCase()),
  });
});
