import { formatMoment } from '../../../rules/timeText.js';
import { useNow } from '../device/useNow.js';
import { useOffline } from '../device/useOffline.js';
import { DELAYED_AFTER } from './resources.js';

function causeOf({ fetchedAt, savedAt, error }, offline) {
  if (offline) return 'Offline';
  if (error && error.kind !== 'rejected') return 'Can’t update';
  return savedAt - fetchedAt > DELAYED_AFTER ? 'Gauge feed is delayed' : null;
}

/** Props for `DataBanner`, from what `useGauges` or `useGauge` gave. */
export function useBanner(data) {
  const { fetchedAt, error, notice = null } = data;
  const offline = useOffline() || error?.kind === 'unreachable';
  const now = useNow();
  const cause = fetchedAt === null ? null : causeOf(data, offline);
  return {
    offline,
    warning: cause && `${cause} – showing data from ${formatMoment(fetchedAt, now)}`,
    notice,
  };
}
