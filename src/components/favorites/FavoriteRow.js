import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { titleOf } from '../../../rules/favorites/list.js';
import { displayName } from '../../../rules/gauges/names/index.js';
import { formatRange } from '../../../rules/gauges/range.js';
import { Sparkline } from '../chart/Sparkline.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { JudgmentLine } from '../gauges/JudgmentLine.js';
import { BELL_WORDS, BellMark } from '../notifications/Bell.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const WHY_NO_GAUGE = { loading: 'Loading', unsaved: 'No reading saved', silent: 'No longer reporting' };

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    minHeight: 24,
  },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  judgment: { flex: 1 },
  // It reaches into the row's padding, so that seven rows fit a phone.
  sparkline: { marginBottom: -5 },
});

/** A row with no current number: its name with any `figure`, its place, and a child that says `words`. */
function PlainRow({ favorite, figure, words, onPress, children }) {
  const { place } = displayName(favorite.name);
  const label = [titleOf(favorite), place, figure, words].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={() => onPress(favorite)} style={styles.row}>
      <View style={styles.head}>
        <Text variant="strong">{titleOf(favorite)}</Text>
        {figure && (
          <Text variant="strong" tabular>
            {figure}
          </Text>
        )}
      </View>
      {Boolean(place) && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {place}
        </Text>
      )}
      <View style={styles.foot}>{children}</View>
    </Touchable>
  );
}

/** One of `favoriteRows`. On a day ahead it shows the forecast's figures, and never today's. */
export const FavoriteRow = memo(function FavoriteRow({ row, whyNoGauge, units, now, bell, onPress }) {
  const { favorite, gauge, judgment, daylight, fact } = row;
  if (!gauge) {
    const words = WHY_NO_GAUGE[whyNoGauge];
    return (
      <PlainRow favorite={favorite} words={words} onPress={onPress}>
        <Text variant="caption" color="muted">
          {words}
        </Text>
      </PlainRow>
    );
  }

  const sparkline = <Sparkline {...row} now={now} style={styles.sparkline} />;
  if (daylight) {
    const figure = judgment.forecast && formatRange(judgment.forecast, units);
    return (
      <PlainRow favorite={favorite} figure={figure} words={judgment.short} onPress={onPress}>
        <JudgmentLine judgment={judgment} style={styles.judgment} />
        {sparkline}
      </PlainRow>
    );
  }
  return (
    <GaugeRow
      badge={<BellMark state={bell} />}
      badgeLabel={bell !== 'off' && BELL_WORDS[bell]}
      gauge={gauge}
      judgment={judgment}
      title={favorite.nickname}
      facts={[fact]}
      units={units}
      now={now}
      onPress={() => onPress(favorite)}
    >
      {sparkline}
    </GaugeRow>
  );
});
