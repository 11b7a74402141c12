import { mayBeShared } from '../../../rules/logbook/entry.js';

/** The removal of a shared copy is queued first, so that none is left behind with no entry to delete it by. */
export async function deleteEntry({ logbook, outbox }, id) {
  const entry = logbook.find(id);
  if (entry && mayBeShared(entry)) await outbox.withdraw(entry);
  await logbook.remove(id);
}
