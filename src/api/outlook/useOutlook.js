import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { currentOutlook } from '../../../rules/outlook/current.js';
import { useNow } from '../device/useNow.js';
import { useCore } from '../services/context.js';
import { outlookQuery } from './queries.js';

/** A gauge's `currentOutlook`. Every part is null until it has loaded. `findGauge` finds those upstream. */
export function useOutlook(siteId, { enabled, findGauge }) {
  const { data, isError: failed } = useQuery({ ...outlookQuery(useCore(), siteId), enabled });
  const now = useNow();
  return useMemo(
    () => currentOutlook(data?.value, { failed, findGauge, now }),
    [data, failed, findGauge, now],
  );
}
