import { memo } from 'react';
import { floodLevelsLine, rainLine } from '../../../rules/outlook/words.js';
import { formatMoment } from '../../../rules/timeText.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { InfoRow } from '../ui/rows.js';
import { Section } from '../ui/Section.js';

/** The rain, the flood levels and the gauges upstream, as far as the `currentOutlook` has them. */
export const Outlook = memo(function Outlook({ outlook, gauge, units, now, onOpenGauge }) {
  const { rain, upstream, checkedAt } = outlook;
  const view = { gauge, units, now };
  const levels = floodLevelsLine(outlook, view);
  return (
    <>
      <Section
        testID="outlook"
        title="What’s coming"
        aside={checkedAt && `checked ${formatMoment(checkedAt, now)}`}
      >
        {rain && <InfoRow icon="rainy-outline" {...rainLine(outlook, view)} />}
        {levels && <InfoRow icon="water-outline" {...levels} />}
      </Section>
      <Section testID="upstream" title="Upstream" aside="where a rise shows first">
        {upstream?.map((above) => (
          <GaugeRow
            key={above.siteId}
            gauge={above}
            meters={above.distanceM}
            units={units}
            now={now}
            onPress={onOpenGauge}
          />
        ))}
      </Section>
    </>
  );
});
