import { discardWords } from '../../../rules/reports/messages.js';
import { withoutNotice } from '../../../rules/reports/outbox.js';
import { useNow } from '../device/useNow.js';
import { usePreference } from '../preferences/usePreference.js';

/** Props for `DiscardNotice`: the oldest discarded post that the user has not acknowledged, or null. */
export function useDiscardNotice() {
  const { value, update } = usePreference('outbox');
  const now = useNow();
  const [notice] = value.notices;
  if (!notice) return null;
  return {
    ...discardWords(notice, now),
    onDismiss: () => update((outbox) => withoutNotice(outbox, notice.id)),
  };
}
