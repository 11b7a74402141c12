import { formatMoment } from '../../../rules/timeText.js';
import { useNow } from '../device/useNow.js';
import { useOffline } from '../device/useOffline.js';
import { DELAYED_AFTER } from './resources.js';

function causeOf({ fetchedAt, savedAt }, offline) {
  if (offline) return 'Offline';
  return savedAt - fetchedAt > DELAYED_AFTER ? 'Gauge feed is delayed' : null;
}

/** Props for `DataBanner`, from what `useGauges` or `useGauge` gave. */
export function useBanner(data) {
  const { fetchedAt, error, notice = null } = data;
  // A server that cannot answer leaves the user on saved data, just as no signal does.
  const offline = useOffline() || Boolean(error && error.kind !== 'rejected');
  const now = useNow();
  const cause = fetchedAt === null ? null : causeOf(data, offline);
  return {
    offline,
    warning: cause && `${cause} – showing data from ${formatMoment(fetchedAt, now)}`,
    notice,
  };
}
