import { memo } from 'react';
import { riverOf } from '../../../rules/gauges/rivers.js';
import { ActionRow } from '../ui/rows.js';

/** Detail's way to the river's screen. A gauge that is alone on its river has none. */
export const RiverLink = memo(function RiverLink({ siteId, gauges, onPress }) {
  const river = riverOf(gauges, siteId);
  if (river.length < 2) return null;
  const place = river.findIndex((gauge) => gauge.siteId === siteId) + 1;
  return (
    <ActionRow
      icon="git-commit-outline"
      title="Whole river"
      detail={`Gauge ${place} of ${river.length} from the source`}
      onPress={() => onPress({ siteId })}
    />
  );
});
