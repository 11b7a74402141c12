import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE_WORDS } from '../../../rules/creeks/news.js';
import { LONGEST_LABEL, spotAt } from '../../../rules/creeks/spots.js';
import { creekFacts, creekTitle, hereText } from '../../../rules/creeks/words.js';
import { distanceMeters } from '../../../rules/geo.js';
import { alertCheckWords } from '../../../rules/outlook/words.js';
import { formatArea } from '../../../rules/units.js';
import { Alerts } from '../detail/Alerts.js';
import { Judgment } from '../detail/Judgment.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { AreaReports } from '../reports/AreaSheet.js';
import { Button } from '../ui/Button.js';
import { SectionHeader } from '../ui/headers.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { SpotSheet } from './SpotSheet.js';

const styles = StyleSheet.create({
  facts: { marginTop: -4 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flexGrow: 1, flexShrink: 1 },
});

function Gauges({ water: { creek, neighbors, similar }, units, now, onOpenGauge, onOpenRiver }) {
  const row = (gauge, props) => (
    <GaugeRow
      key={gauge.siteId}
      gauge={gauge}
      meters={distanceMeters(creek, gauge)}
      facts={gauge.drainageSqMi ? [formatArea(gauge.drainageSqMi, units)] : []}
      units={units}
      now={now}
      onPress={onOpenGauge}
      {...props}
    />
  );
  return (
    <>
      <Section testID="similar-gauges">{similar.map((gauge) => row(gauge, { only: 'river' }))}</Section>
      <Section testID="own-gauges" title={similar.length > 0 ? 'On the same river' : undefined}>
        {neighbors.map(({ gauge, side }) => row(gauge, { title: SIDE_WORDS[side] }))}
        {neighbors.length > 0 && (
          <Button title="Whole river" variant="plain" onPress={() => onOpenRiver(neighbors[0].gauge)} />
        )}
      </Section>
    </>
  );
}

/**
 * What is known of any water. `water` is from `useCreek`, `spots` from `useSpots` and `reports` from
 * `useAreaReports`. `here` is the fix, with its `meters` from the water, when the sheet was opened for it.
 */
export function CreekSheet({
  water,
  here,
  spots,
  reports,
  banner,
  units,
  now,
  onLog,
  onPost,
  onClose,
  ...events
}) {
  const [isNaming, setIsNaming] = useState(false);
  const { creek, card, alerts, timeZone, gaugeData } = water;
  const spot = spotAt(spots.spots, creek);
  const title = spot?.label ?? creekTitle(creek);

  const footer = (
    <View style={styles.buttons}>
      <Button title="Add to logbook" variant="soft" onPress={() => onLog(title)} style={styles.button} />
      <Button
        title={spot ? 'Edit spot' : 'Save this spot'}
        variant={spot ? 'soft' : 'primary'}
        onPress={() => setIsNaming(true)}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet overMap title={title} footer={footer} onClose={onClose}>
      <View style={styles.facts}>
        <Text color="muted">{creekFacts(water, units, { label: spot?.label })}</Text>
        {here && (
          <Text variant="caption" color="muted">
            {hereText(here, units)}
          </Text>
        )}
      </View>
      <DataBanner {...banner} />
      <Alerts {...alerts} now={now} timeZone={timeZone} place="this area" />
      <Judgment {...card} />
      {!water.isLoading && <Gauges water={water} units={units} now={now} {...events} />}
      <Text variant="caption" color={alerts.state === 'notChecked' ? 'notice' : 'muted'}>
        {alertCheckWords(alerts, now, timeZone, 'in this area')}
      </Text>
      <SectionHeader title="Word from the water">
        <Button round title="Post report" variant="soft" onPress={onPost} />
      </SectionHeader>
      <AreaReports
        list={reports}
        findGauge={gaugeData.find}
        units={units}
        now={now}
        onOpenGauge={events.onOpenGauge}
      />
      {isNaming && (
        <SpotSheet
          label={title.slice(0, LONGEST_LABEL)}
          onSave={(label) => spots.save(creek, label)}
          onRemove={spot && (() => spots.remove(spot.id))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Sheet>
  );
}
