import { memo } from 'react';
import { categoryLine, rainLine } from '../../../rules/outlook/words.js';
import { formatMoment } from '../../../rules/timeText.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { Section } from '../ui/Section.js';
import { IconLine } from './IconLine.js';

/** The forecast, the rain and the gauges upstream, as far as the `currentOutlook` has them. */
export const Outlook = memo(function Outlook({ outlook, gauge, units, now, onOpenGauge }) {
  const { floodCategory, rain, upstream, checkedAt } = outlook;
  const view = { gauge, units, now };
  return (
    <>
      <Section
        testID="outlook"
        title="What’s coming"
        aside={checkedAt && `checked ${formatMoment(checkedAt, now)}`}
      >
        {floodCategory && <IconLine icon="water-outline" {...categoryLine(outlook, view)} />}
        {rain && <IconLine icon="rainy-outline" {...rainLine(outlook, view)} />}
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
