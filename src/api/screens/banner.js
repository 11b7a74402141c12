import { formatMoment } from '../../../rules/timeText.js';
import { useOffline } from '../device/connection.js';
import { useNow } from '../device/hooks.js';
import { DELAYED_AFTER } from '../gauges.js';

function causeOf({ fetchedAt, savedAt, error }, offline) {
  if (offline) return 'Offline';
  if (error?.kind === 'rateLimited') return 'Server is busy';
  if (error?.kind === 'server') return 'Server problem';
  if (error && error.kind !== 'rejected') return 'Couldn’t update';
  return savedAt - fetchedAt > DELAYED_AFTER ? 'Gauge feed is delayed' : null;
}

/** Props for `DataBanner`, from what `useGauges` gave. `shownAt` dates the data, if `fetchedAt` does not. */
export function useBanner(data) {
  const { fetchedAt, shownAt = fetchedAt, error, notice = null } = data;
  const offline = useOffline() || error?.kind === 'unreachable';
  const now = useNow();
  const cause = shownAt === null ? null : causeOf(data, offline);
  const what = data.isPartial ? 'only some gauges,' : 'data';
  return {
    offline,
    warning: cause && `${cause} – showing ${what} from ${formatMoment(shownAt, now)}`,
    notice,
  };
}
