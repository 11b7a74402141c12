import { distanceMeters } from '../../../rules/geo.js';
import { GAUGE_REACH_M, judgeFix } from '../../../rules/rivers/proximity.js';
import { useLocation } from '../device/useLocation.js';
import { useWaterAt } from '../rivers/useWaterAt.js';

/** Whether the user seems to be at the water near a gauge. It also loads the tiles that the sheet will need. */
export function useIsAtWater(gauge, { enabled = true } = {}) {
  const { fix } = useLocation({ enabled });
  const isNear = enabled && fix !== null && distanceMeters(fix, gauge) <= GAUGE_REACH_M;
  const place = useWaterAt(isNear ? fix : null, gauge.siteId);
  // Someone standing still gets no new fix here, so only the sheet judges its age.
  return place.kind === 'atWater' && judgeFix(fix, fix.at) === 'good';
}
