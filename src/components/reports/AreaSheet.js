import { StyleSheet } from 'react-native';
import { fullName } from '../../../rules/gauges/names/index.js';
import { labelOfArea } from '../../../rules/reports/lists.js';
import { wordLabel } from '../../../rules/reports/words.js';
import { Icon } from '../ui/Icon.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { ReportList } from './ReportList.js';
import { WeatherCredit } from './WeatherLine.js';

const styles = StyleSheet.create({
  label: { marginTop: -4 },
  gauge: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: -8, marginBottom: -12 },
  gaugeName: { flex: 1 },
});

function GaugeLink({ gauge, onPress }) {
  return (
    <Touchable label={`Open ${fullName(gauge.name)}`} onPress={() => onPress(gauge)} style={styles.gauge}>
      <Text variant="label" color="accent" numberOfLines={1} style={styles.gaugeName}>
        {fullName(gauge.name)}
      </Text>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

/** An area's reports. It can hold several waters, so each report says which it is about. */
export function AreaReports({ list, findGauge, units, now, onOpenGauge }) {
  const gaugeOf = ({ siteId }) => findGauge(siteId);

  function footOf(report) {
    const gauge = gaugeOf(report);
    if (gauge) return <GaugeLink gauge={gauge} onPress={onOpenGauge} />;
    return (
      <Text variant="label" color="muted">
        {report.siteId ? report.areaLabel : 'From water with no gauge'}
      </Text>
    );
  }

  return (
    <>
      <ReportList list={list} gaugeOf={gaugeOf} footOf={footOf} units={units} now={now} />
      <Text variant="caption" color="muted">
        Reports show a general area, for 72 hours. Verify conditions at the water. Weather by{' '}
        <WeatherCredit />.
      </Text>
    </>
  );
}

export function AreaSheet({ onClose, ...reports }) {
  return (
    <Sheet title="Word from the water" onClose={onClose}>
      <Text color="muted" style={styles.label}>
        {wordLabel(labelOfArea(reports.list.reports))}
      </Text>
      <AreaReports {...reports} />
    </Sheet>
  );
}
