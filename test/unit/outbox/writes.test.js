import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../../rules/time.js';
import { deleteEntry } from '../../../src/api/logbook.js';
import { SaveError } from '../../../src/api/storage/userData.js';
import { losesAnswers, MUDDY, noSignal, reportFrom, startPhone } from './phone.js';

const failedSave = (error) => assert.ok(error instanceof SaveError, error);

const STORIES = {
  'posting with signal': { fetch },
  'posting without signal, then regaining it': { fetch: noSignal, next: (phone) => phone.reconnect() },
  'losing an answer until it is too late': {
    fetch: losesAnswers,
    next(phone) {
      phone.clock.advance(31 * MINUTE);
      return phone.reconnect();
    },
  },
  'deleting a shared report': { fetch, next: deleteEntry },
  'deleting a report whose answer was lost': { fetch: losesAnswers, next: deleteEntry },
};

const FAULTS = {
  'a crash': { begin: (storage, after) => storage.cutOff({ after }), restarts: true, lastsMs: MINUTE },
  'a crash and an hour away': {
    begin: (storage, after) => storage.cutOff({ after }),
    restarts: true,
    lastsMs: 60 * MINUTE,
  },
  'one failed write': { begin: (storage, after) => storage.failWrites({ after, times: 1 }), lastsMs: 0 },
  'a full disk': { begin: (storage, after) => storage.failWrites({ after }), lastsMs: MINUTE },
};

/** Plays a story with the fault at one write, checks the ending, and says whether the story got that far. */
async function play(t, story, fault, after) {
  const phone = await startPhone(t);
  phone.fetch = story.fetch;
  fault.begin(phone.storage, after);
  const outcome = await phone.outbox.post(reportFrom()).catch(failedSave);
  if (outcome) await story.next?.(phone, outcome.id).catch(failedSave);
  await phone.outbox.flush();
  const metFault = phone.storage.writeCount() > after;

  phone.storage.recover();
  phone.clock.advance(fault.lastsMs);
  if (fault.restarts) await phone.restart();
  await phone.reconnect();
  await phone.restart();

  const where = `at write ${after}`;
  const [entry, ...more] = phone.logbook.getState().entries;
  const stored = await phone.onServer();
  assert.deepEqual(more, [], where);
  assert.notEqual(entry?.sharing, 'waiting', where);
  assert.equal(stored.length, entry?.sharing === 'shared' ? 1 : 0, `the logbook tells the truth ${where}`);
  if (!outcome) assert.equal(stored.length, 0, `a post that was said to fail is never sent ${where}`);
  if (outcome && story.next !== deleteEntry) {
    assert.deepEqual(entry.words, MUDDY, where);
    assert.equal(phone.notices().length, 1 - stored.length, `a discard is announced ${where}`);
  }
  return metFault;
}

for (const [storyName, story] of Object.entries(STORIES)) {
  for (const [faultName, fault] of Object.entries(FAULTS)) {
    test(`${storyName} survives ${faultName} at every write`, async (t) => {
      let after = 0;
      while (await play(t, story, fault, after)) after++;
      assert.ok(after >= 5, `only ${after} writes were tried`);
    });
  }
}

test('an unreadable outbox is kept and blocks posting, and starting over frees what waited', async (t) => {
  const phone = await startPhone(t);
  phone.fetch = noSignal;
  const { id } = await phone.outbox.post(reportFrom());
  await phone.storage.setItem('user:outbox', '{"version":1,"val');
  await phone.restart();
  await phone.reconnect();

  await assert.rejects(phone.outbox.post(reportFrom()), SaveError);
  await assert.rejects(deleteEntry(phone, id), SaveError);
  assert.equal(phone.storage.snapshot()['user:outbox'], '{"version":1,"val');
  assert.deepEqual(phone.sharings(), ['waiting']);

  await phone.stores.outbox.startOver(phone.clock.now());
  await phone.outbox.flush();
  assert.deepEqual([phone.sharings(), await phone.onServer()], [['unconfirmed'], []]);
});
