import { ScrollView, StyleSheet, View } from 'react-native';
import { distanceMeters } from '../../../rules/geo.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { FavoriteStar } from '../gauges/FavoriteStar.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { Button } from '../ui/Button.js';
import { CardRow } from '../ui/CardRow.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';

const INVITATION = 'Star your rivers to compare them here, now and for the next three days.';

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: MARGIN, paddingBottom: MARGIN },
  banner: { marginHorizontal: MARGIN },
});

/** The `suggested` gauges, each with a star, below any `children`. `rows` is `{from, units, now}`. */
export function Suggestions({ suggested, rows: { from, units, now }, favorites, onPick, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {children}
      <Text variant="heading">{from ? 'Larger rivers near you' : 'Larger rivers around your map'}</Text>
      <View testID="suggestions">
        {suggested.map((gauge, index) => (
          <CardRow key={gauge.siteId} index={index} count={suggested.length}>
            <GaugeRow
              gauge={gauge}
              meters={from ? distanceMeters(from, gauge) : null}
              units={units}
              now={now}
              onPress={onPick}
              action={<FavoriteStar gauge={gauge} {...favorites} />}
            />
          </CardRow>
        ))}
      </View>
    </ScrollView>
  );
}

/** The empty tab. It stays while the first few are starred, so that nothing moves under the finger. */
export function FirstFavorites({ banner, onSearch, ...suggestions }) {
  const search = { title: 'Search for a river', icon: 'search', onPress: onSearch };
  if (suggestions.suggested.length === 0) {
    return (
      <>
        <DataBanner {...banner} style={styles.banner} />
        <StateView icon="star-outline" title="No favorites yet" message={INVITATION} action={search} />
      </>
    );
  }
  return (
    <Suggestions {...suggestions}>
      <Text color="muted">{INVITATION}</Text>
      <Button {...search} variant="soft" />
      <DataBanner {...banner} />
    </Suggestions>
  );
}
