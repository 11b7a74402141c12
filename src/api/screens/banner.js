import { warningOf } from '../../../rules/gauges/banner.js';
import { useOffline } from '../device/connection.js';
import { useNow } from '../device/hooks.js';

/** Props for `DataBanner`, from what `useGauges` gave. */
export function useBanner(data) {
  const offline = useOffline() || data.error?.kind === 'unreachable';
  return { offline, warning: warningOf(data, { offline, now: useNow() }), notice: data.notice ?? null };
}
