import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { displayName, fullName } from '../../../rules/gauges/names/index.js';
import { prepareSearch } from '../../../rules/gauges/search.js';
import { distanceMeters } from '../../../rules/geo.js';
import { suggestGauges } from '../../../rules/logbook/suggestions.js';
import { formatDistance } from '../../../rules/units.js';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { CardRow } from '../ui/CardRow.js';
import { SearchBox } from '../ui/SearchBox.js';
import { ModalSheet } from '../ui/Sheet.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { Field } from '../ui/TextField.js';
import { MARGIN } from '../ui/theme.js';
import { Touchable } from '../ui/Touchable.js';
import { PlaceName } from './PlaceName.js';

const styles = StyleSheet.create({
  search: { marginHorizontal: MARGIN, marginBottom: 12 },
  groups: { gap: 12, paddingHorizontal: MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});

// No flow here: today's could be taken for that of the entry's day.
function Group({ title, gauges, fix, units, onPick }) {
  return (
    <Field label={title}>
      <View role="group" aria-label={title}>
        {gauges.map((gauge, index) => (
          <CardRow key={gauge.siteId} index={index} count={gauges.length}>
            <Touchable label={fullName(gauge.name)} onPress={() => onPick(gauge)} style={styles.row}>
              <PlaceName {...displayName(gauge.name)} />
              {fix && gauge.lat !== undefined && (
                <Text variant="caption" color="muted">
                  {formatDistance(distanceMeters(fix, gauge), units)} away
                </Text>
              )}
            </Touchable>
          </CardRow>
        ))}
      </View>
    </Field>
  );
}

function NothingToPick({ country, searching }) {
  if (country.status === 'loading') return <StateView message="Loading gauges" />;
  if (country.status === 'error') return <GaugesUnavailable onRetry={country.refresh} />;
  return (
    <StateView
      icon="search"
      title={searching ? 'No gauge matches' : 'Find your river'}
      message="Try the river’s name, a nearby town, or the site number."
    />
  );
}

export function GaugePicker({ country, favorites, entries, fix, units, onPick, onClose }) {
  const { gauges } = country;
  // As tall as the sheet may be, so that the search box stays put while the matches change.
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const words = useDeferredValue(query.trim());
  const groups = useMemo(
    () => suggestGauges(words, { favorites, gauges, fix, entries }),
    [words, favorites, gauges, fix, entries],
  );

  return (
    <ModalSheet title="Choose a gauge" scroll={false} onClose={onClose}>
      <SearchBox
        value={query}
        onChangeText={setQuery}
        onFocus={() => prepareSearch(gauges)}
        style={styles.search}
      />
      <ScrollView
        key={words}
        keyboardShouldPersistTaps="handled"
        style={{ height }}
        contentContainerStyle={styles.groups}
      >
        {groups.map((group) => (
          <Group key={group.title} {...group} fix={fix} units={units} onPick={onPick} />
        ))}
        {groups.length === 0 && <NothingToPick country={country} searching={words !== ''} />}
      </ScrollView>
    </ModalSheet>
  );
}
