import { useEffect, useState } from 'react';
import { standingOf, subjectOf } from '../../../rules/reports/standing.js';
import { SECOND } from '../../../rules/time.js';
import { useLocation } from '../device/useLocation.js';
import { useGauges } from '../gauges/useGauges.js';
import { useWaterAt } from '../rivers/useWaterAt.js';

/** The phone's own time, uncorrected, since that is what it stamps a fix with. */
function useDeviceNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, []);
  return now;
}

/** Live `standingOf` and `subjectOf`, for a sheet that was opened from a gauge or, with null, from the Map. */
export function useStanding(siteId) {
  const { permission, fix, ask, openSettings } = useLocation({ precise: true });
  const openedGauge = useGauges().find(siteId);
  const place = useWaterAt(fix, siteId);
  const standing = standingOf({ permission, fix, place }, useDeviceNow());

  // Where the system no longer shows its question, the answer comes back unchanged.
  async function allowLocation() {
    const answer = standing.canAsk ? await ask() : permission;
    if (answer.status === permission.status && answer.status !== 'undetermined') openSettings();
  }

  return { standing, fix, subject: subjectOf(standing, fix, openedGauge), allowLocation };
}
