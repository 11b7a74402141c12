import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { displayName, fullName } from '../../../rules/gauges/names/index.js';
import { distanceMeters } from '../../../rules/geo.js';
import { pickableGauges, suggestGauges } from '../../../rules/logbook/suggestions.js';
import { formatDistance } from '../../../rules/units.js';
import { SearchSheet } from '../search/SearchSheet.js';
import { CardRow } from '../ui/CardRow.js';
import { Text } from '../ui/Text.js';
import { Field } from '../ui/TextField.js';
import { MARGIN } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { PlaceName } from './PlaceName.js';

// With less room, a distance beside a name would break its words.
const SIDE_BY_SIDE_FROM_WIDTH = 270;

const styles = StyleSheet.create({
  groups: { gap: 12, paddingHorizontal: MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: 12, paddingVertical: 10 },
  beneath: { width: '100%' },
});

export function GaugePicker({ country, favorites, entries, fix, units, onPick, onClose }) {
  const { gauges } = country;
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < SIDE_BY_SIDE_FROM_WIDTH;
  const pickable = useMemo(() => pickableGauges(gauges, favorites), [gauges, favorites]);
  const groups = useMemo(
    () => suggestGauges({ favorites, gauges, fix, entries }),
    [favorites, gauges, fix, entries],
  );

  // No flow here: today's could be taken for that of the entry's day.
  const renderGauge = (gauge) => (
    <Touchable label={fullName(gauge.name)} onPress={() => onPick(gauge)} style={styles.row}>
      <PlaceName {...displayName(gauge.name)} />
      {fix && gauge.lat !== undefined && (
        <Text variant="caption" color="muted" style={stacked && styles.beneath}>
          {formatDistance(distanceMeters(fix, gauge), units)} away
        </Text>
      )}
    </Touchable>
  );

  return (
    <SearchSheet
      title="Choose a gauge"
      gaugeData={{ ...country, gauges: pickable }}
      rows={{ from: fix }}
      renderGauge={renderGauge}
      onClose={onClose}
    >
      {groups.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.groups}>
          {groups.map(({ title, gauges: offered }) => (
            <Field key={title} label={title}>
              <View role="group" aria-label={title}>
                {offered.map((gauge, index) => (
                  <CardRow key={gauge.siteId} index={index} count={offered.length}>
                    {renderGauge(gauge)}
                  </CardRow>
                ))}
              </View>
            </Field>
          ))}
        </ScrollView>
      )}
    </SearchSheet>
  );
}
