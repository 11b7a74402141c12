import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { answering } from './adapters.js';

const SEEDED = { seed: 6, numRuns: 300 };

const WARNING = {
  id: 'urn:1',
  event: 'Flash Flood Warning',
  messageType: 'Alert',
  headline: 'Flash Flood Warning until 6 PM',
  description: '* WHAT...Creeks are\nflooding.\n\n* DETAILS...\n- One.\n- Two.',
  instruction: null,
  onset: '2027-01-07T12:00:00-05:00',
  ends: null,
  expires: '2027-01-07T18:00:00-05:00',
  geocode: { SAME: ['024031'] },
  parameters: { VTEC: ['/O.NEW.KLWX.FF.W.0007.270107T1700Z-270107T2300Z/'] },
};

async function alertsOf(...changes) {
  const features = changes.map((change) => ({ properties: { ...WARNING, ...change } }));
  return (await answering({ features }).floodAlerts()).alerts;
}

test('an alert keeps its event, its paragraphs and its times', async () => {
  const [alert] = await alertsOf({});
  assert.deepEqual([alert.eventKey, alert.counties], ['KLWX.FF.W.0007', ['24031']]);
  assert.equal(alert.description, '* WHAT...Creeks are flooding.\n\n* DETAILS...\n- One.\n- Two.');
  assert.deepEqual([alert.ends, alert.expires], [null, Date.parse('2027-01-07T23:00Z')]);
});

test('a statement that carries a warning on is that warning', async () => {
  const [alert] = await alertsOf({ event: 'Flash Flood Statement' });
  assert.deepEqual([alert.event, alert.level], ['Flash Flood Warning', 'warning']);
});

test('cancelled alerts and other hazards are left out', async () => {
  const others = ['Coastal Flood Warning', 'Hydrologic Outlook', 'Wind Advisory'].map((event) => ({ event }));
  const cancelled = [{ messageType: 'Cancel' }, { parameters: { VTEC: ['/O.CAN.KLWX.FF.W.0001/'] } }];
  assert.deepEqual(await alertsOf(...others, ...cancelled), []);
});

test('however a warning is damaged, it never reads as no alerts', async () => {
  const damage = fc.jsonValue().filter((value) => typeof value !== 'string');
  const property = fc.asyncProperty(
    fc.constantFrom(...Object.keys(WARNING)),
    damage,
    async (field, value) => {
      const [alert] = await alertsOf({ [field]: value });
      assert.deepEqual([alert.event, alert.level, typeof alert.id], [WARNING.event, 'warning', 'string']);
      assert.ok(alert.expires > 0);
    },
  );
  await fc.assert(property, SEEDED);
});

test('rubbish among the sites upstream costs only itself', async () => {
  const site = (identifier) => ({ properties: { identifier } });
  const property = fc.asyncProperty(fc.array(fc.jsonValue()), async (rubbish) => {
    const features = [site('USGS-01646500'), ...rubbish, site('USGS-01638500')];
    assert.deepEqual(await answering({ features }).sitesUpstream('01646500'), ['01638500']);
  });
  await fc.assert(property, SEEDED);
});
