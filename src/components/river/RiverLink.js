import { memo } from 'react';
import { riverOf } from '../../../rules/gauges/rivers.js';
import { ActionRow } from '../settings/SettingsGroup.js';
import { Section } from '../ui/Section.js';

/** Detail's way to the river's screen. A gauge that is alone on its river has none. */
export const RiverLink = memo(function RiverLink({ siteId, gauges, onPress }) {
  const river = riverOf(gauges, siteId);
  if (river.length < 2) return null;
  const place = river.findIndex((gauge) => gauge.siteId === siteId) + 1;
  return (
    <Section>
      <ActionRow
        icon="git-commit-outline"
        title="Whole river"
        detail={`This is gauge ${place} of ${river.length}, counting from the source`}
        onPress={() => onPress({ siteId })}
      />
    </Section>
  );
});
