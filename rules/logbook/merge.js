// How a backup joins what is on the phone: nothing is deleted, and nothing comes twice.

// The phone knows best how its report fared. One that was waiting at the backup may have been sent since.
function sharingOf(restored, kept) {
  if (kept) return kept.sharing;
  return restored.sharing === 'waiting' ? 'unconfirmed' : restored.sharing;
}

/** The entries to save: those that the phone lacks, and later edits of those that it has. */
export function entriesToRestore(onPhone, inBackup) {
  const kept = new Map(onPhone.map((entry) => [entry.id, entry]));
  const restored = new Map();
  for (const entry of inBackup) {
    const rival = restored.get(entry.id) ?? kept.get(entry.id);
    if (rival && rival.updatedAt >= entry.updatedAt) continue;
    restored.set(entry.id, { ...entry, sharing: sharingOf(entry, kept.get(entry.id)) });
  }
  return [...restored.values()];
}

export function mergeFavorites(onPhone, inBackup) {
  const bySiteId = new Map();
  for (const favorite of [...onPhone, ...inBackup]) {
    if (!bySiteId.has(favorite.siteId)) bySiteId.set(favorite.siteId, favorite);
  }
  return [...bySiteId.values()];
}

export const mergeRanges = (onPhone, inBackup) => ({ ...inBackup, ...onPhone });
