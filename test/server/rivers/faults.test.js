import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { isDoubtful } from '../../../rules/rivers/wire.js';
import { FABRIC_SERVICE } from '../../../server/feeds/fabric.js';
import { waitFor } from '../plumbing/waitFor.js';
import { POTOMAC_TILE, startRiverStack } from './riverStack.js';

const FAILURES = ['rateLimit', 'serverError', 'html', 'cutShort', 'failPage2', 'refusedKey', 'endless'];
const POOR_ANSWERS = ['empty', 'malformedRow'];
const SPOILED_REFRESHES = [...FAILURES, ...POOR_ANSWERS]
  .map((kind) => [kind, 'nhdflowline'])
  .concat([['empty', 'nhdarea']]);

let stack;
let whole;

const shapesOf = ({ body: { lines, banks, gauges, partial } }) => ({ lines, banks, gauges, partial });
const askForTile = () => stack.tile(POTOMAC_TILE);
const breakFeed = (kind, match = 'nhdflowline') => stack.feeds.setFault('fabric', { kind, match });
const keptCount = () =>
  stack.logs.filter(({ msg }) => /^Kept a stored river tile|^A river tile could not/.test(msg)).length;

async function mendFeed() {
  stack.feeds.setFault('fabric', null);
  await stack.pool.query('DELETE FROM budget_pauses');
  stack.clock.advance(10_000);
}

before(async () => {
  stack = await startRiverStack();
  whole = shapesOf(await askForTile());
});
after(() => stack.close());

beforeEach(async () => {
  await mendFeed();
  await stack.pool.query('DELETE FROM river_tiles');
  stack.clock.advance(2001);
});

for (const kind of FAILURES) {
  test(`${kind} with nothing stored is a 502, and the tile comes once the feed recovers`, async () => {
    breakFeed(kind);
    const { status, body } = await askForTile();
    assert.deepEqual([status, body.error?.code], [502, 'feedDown']);
    await mendFeed();
    assert.deepEqual(shapesOf(await askForTile()), whole);
  });
}

for (const kind of POOR_ANSWERS) {
  test(`${kind} with nothing stored gives a doubtful tile, which is replaced after an hour`, async () => {
    breakFeed(kind);
    const { body } = await askForTile();
    assert.ok(isDoubtful(body));
    assert.deepEqual(body.lines, kind === 'empty' ? [] : whole.lines);
    await mendFeed();
    await stack.ageTiles('1 hour');
    assert.deepEqual(shapesOf(await nextVersion()), whole);
  });
}

/** Asks for the tile until a fetch made from now on has been stored. */
async function nextVersion() {
  const since = stack.clock.now();
  await waitFor(async () => {
    stack.clock.advance(2001);
    return Date.parse((await askForTile()).body.fetchedAt) >= since;
  });
  return askForTile();
}

for (const [kind, match] of SPOILED_REFRESHES) {
  test(`${kind} from ${match} never replaces an old tile`, async () => {
    await askForTile();
    await stack.ageTiles('366 days');
    breakFeed(kind, match);
    const keptBefore = keptCount();
    const old = await askForTile();
    await waitFor(() => keptCount() > keptBefore);
    stack.clock.advance(2001);
    assert.deepEqual((await askForTile()).body, old.body);
    assert.deepEqual(shapesOf(old), whole);

    await mendFeed();
    await stack.ageTiles('1 hour');
    assert.deepEqual(shapesOf(await nextVersion()), whole);
  });
}

test('after a 429 the feed is left alone for as long as it asked', async () => {
  breakFeed('rateLimit');
  await stack.tile('9/146/195');
  stack.feeds.setFault('fabric', null);
  const { status, headers } = await askForTile();
  assert.equal(status, 502);
  assert.ok(Number(headers.get('retry-after')) > 0);
  stack.clock.advance(60000);
  assert.deepEqual(shapesOf(await askForTile()), whole);
});

test('coarse tiles give way to fine ones as the hourly budget runs out', async () => {
  const spend = (count) => stack.spendQuota(FABRIC_SERVICE, count);
  await spend(3100);
  assert.equal((await stack.tile('9/146/196')).status, 502);
  assert.equal((await askForTile()).status, 200);
  await spend(500);
  assert.equal((await stack.tile('11/585/784')).status, 502);
  await stack.pool.query('DELETE FROM budget_requests');
});

test('a next link to another host is not followed, and the tile is still whole', async () => {
  breakFeed('foreignNext');
  assert.deepEqual(shapesOf(await askForTile()), whole);
  assert.deepEqual(
    stack.feeds.requests.filter(({ service }) => service === 'foreign'),
    [],
  );
});

test('an old tile is served while the feed hangs', async () => {
  await askForTile();
  await stack.ageTiles('366 days');
  breakFeed('hang');
  const keptBefore = keptCount();
  assert.deepEqual(shapesOf(await askForTile()), whole);
  assert.equal(keptCount(), keptBefore, 'the refresh has not ended');
});
