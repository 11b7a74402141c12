import { useQuery } from '@tanstack/react-query';
import { betterSnapshot, hasReading, isSameMoment, NO_SNAPSHOT } from '../../../rules/logbook/snapshot.js';
import { SECOND } from '../../../rules/time.js';
import { useOffline } from '../device/useOffline.js';
import { useGauges } from '../gauges/useGauges.js';
import { useCore } from '../services/context.js';
import { lookUpSnapshot, savedSnapshot } from './snapshots.js';

const RETRY_AFTER = 20 * SECOND;

function statusOf(snapshot, answer, offline) {
  if (hasReading(snapshot)) return 'found';
  if (snapshot.snapshotFinal) return 'none';
  if (offline) return 'offline';
  if (!answer) return 'loading';
  return answer.failure ? 'failed' : 'notYet';
}

/**
 * The snapshot for a draft of `entry`, with a `status` that says why it is empty. The moment is in the query
 * keys, so a late answer for another gauge or time can never show.
 */
export function useSnapshot(entry, { siteId, at }) {
  const core = useCore();
  const offline = useOffline();
  const gauge = useGauges().find(siteId);
  const moment = { siteId, at };
  const kept = isSameMoment(entry, moment) ? entry : NO_SNAPSHOT;
  const enabled = siteId !== null && !(kept.snapshotFinal && hasReading(kept));

  const { data: saved } = useQuery({
    queryKey: ['saved snapshot', siteId, at],
    queryFn: () => savedSnapshot(core, moment, gauge),
    enabled,
    gcTime: 0,
  });
  const { data: answer } = useQuery({
    queryKey: ['snapshot', siteId, at],
    queryFn: () => lookUpSnapshot(core, moment, gauge),
    enabled: enabled && !offline,
    gcTime: 0,
    refetchInterval: ({ state }) => (state.data?.failure ? RETRY_AFTER : false),
  });

  const snapshot = betterSnapshot(kept, answer?.snapshot ?? saved ?? NO_SNAPSHOT);
  return { snapshot, status: statusOf(snapshot, answer, offline) };
}
