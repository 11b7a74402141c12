import { StyleSheet, View } from 'react-native';
import { describeRiver, hasDownstreamNumber, stateFacts } from '../../../rules/gauges/rivers.js';
import { DataBanner } from '../gauges/DataBanner.js';
import { FavoriteStar } from '../gauges/FavoriteStar.js';
import { GaugeList } from '../gauges/GaugeList.js';
import { GaugeRow } from '../gauges/GaugeRow.js';
import { GaugesUnavailable } from '../gauges/GaugesUnavailable.js';
import { Card } from '../ui/Card.js';
import { BackHeader, SectionHeader } from '../ui/headers.js';
import { Screen } from '../ui/Screen.js';
import { StateView } from '../ui/StateView.js';
import { Text } from '../ui/Text.js';
import { RiverWeek } from './RiverWeek.js';

const styles = StyleSheet.create({
  top: { gap: 8, paddingBottom: 12 },
  week: { gap: 8, paddingTop: 12, paddingBottom: 24 },
});

function Week({ river, weeks, isLoadingWeek, units, now }) {
  const hasReadings = weeks.some(({ readings }) => readings.length > 0);
  const isOrderGuessed = river.length > 1 && !river.every(hasDownstreamNumber);
  return (
    <View style={styles.week}>
      <SectionHeader
        title="The last seven days"
        aside={weeks.length < river.length && `${weeks.length} of ${river.length} gauges`}
      />
      {hasReadings ? (
        <RiverWeek weeks={weeks} units={units} now={now} />
      ) : (
        <Card>
          <Text color="muted">
            {isLoadingWeek
              ? 'Loading the week'
              : 'This week’s charts aren’t on this phone, and couldn’t be loaded.'}
          </Text>
        </Card>
      )}
      <Text variant="caption" color="muted">
        {isOrderGuessed && 'Some of these gauges are put in order by their positions alone. '}
        Gauge data is provisional. Verify conditions at the water.
      </Text>
    </View>
  );
}

function River({ river, banner, favorites, onOpenGauge, isCovered, ...week }) {
  const { name, states } = describeRiver(river);
  const count = river.length === 1 ? 'Its only gauge' : `${river.length} gauges, source to mouth`;
  return (
    <GaugeList
      testID="river-gauges"
      gauges={river}
      units={week.units}
      now={week.now}
      onPress={onOpenGauge}
      isCovered={isCovered}
      renderRow={(row) => (
        <GaugeRow
          {...row}
          only="place"
          facts={stateFacts(river, row.gauge)}
          action={<FavoriteStar gauge={row.gauge} {...favorites} />}
        />
      )}
      ListHeaderComponent={
        <View style={styles.top}>
          <View>
            <Text variant="display">{name}</Text>
            <Text color="muted">{[count, states].filter(Boolean).join(' · ')}</Text>
          </View>
          <DataBanner {...banner} />
        </View>
      }
      ListFooterComponent={<Week river={river} {...week} />}
    />
  );
}

function NoRiver({ status, onRetry, onBack }) {
  if (status === 'loading') return <StateView message="Loading the river" />;
  if (status === 'error') return <GaugesUnavailable onRetry={onRetry} />;
  return (
    <StateView
      icon="water-outline"
      title="River not found"
      message="This gauge is not reporting. Search the Map for others on its river."
      action={{ title: 'Go back', onPress: onBack }}
    />
  );
}

/** `river` is its gauges from source to mouth, and is empty while the `status` is not 'ready'. */
export function RiverScreen({ status, onRetry, onBack, ...props }) {
  return (
    <Screen scroll={false} header={<BackHeader onBack={onBack} />}>
      {props.river.length > 0 ? (
        <River {...props} />
      ) : (
        <NoRiver status={status} onRetry={onRetry} onBack={onBack} />
      )}
    </Screen>
  );
}
