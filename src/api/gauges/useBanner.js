import { MINUTE } from '../../../rules/time.js';
import { formatMoment } from '../../../rules/timeText.js';
import { useNow } from '../device/useNow.js';
import { useOffline } from '../device/useOffline.js';

export const DELAYED_AFTER = 30 * MINUTE;

/** Props for `DataBanner`, from what `useGauges` or `useGauge` gave. */
export function useBanner({ fetchedAt, savedAt, error, notice = null }) {
  const offline = useOffline() || Boolean(error && error.kind !== 'rejected');
  const now = useNow();
  if (fetchedAt === null || !(offline || savedAt - fetchedAt > DELAYED_AFTER)) {
    return { offline, warning: null, notice };
  }
  const cause = offline ? 'Offline' : 'Gauge feed is delayed';
  return { offline, warning: `${cause} – showing data from ${formatMoment(fetchedAt, now)}`, notice };
}
