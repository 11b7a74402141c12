import { StyleSheet, View } from 'react-native';
import { formatRecordDate } from '../../../rules/history/days.js';
import { formatFloodLevel, highestFloods } from '../../../rules/history/floods.js';
import { MAIN_PARAMS } from '../../../rules/parameters.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';

const SHOWN = 5;

const styles = StyleSheet.create({
  flood: {
    flexDirection: 'row',
    flexWrap: 'wrap',

    columnGap: 6,
    paddingVertical: 12,
  },
  level: { marginLeft: 'auto' },
});

function Flood({ flood, units }) {
  const [level, ...more] = MAIN_PARAMS.filter((param) => flood[param] !== null).map((param) =>
    formatFloodLevel(flood, param, units),
  );
  const notes = flood.caveat === 'dailyMean' ? ['daily mean', ...more] : more;
  return (
    <View accessible style={styles.flood}>
      <Text>{formatRecordDate(flood.date)}</Text>
      <Text variant="strong" tabular style={styles.level}>
        {level}
        <Text variant="caption" color="muted">
          {notes.map((note) => ` · ${note}`).join('')}
        </Text>
      </Text>
    </View>
  );
}

export function HighestFloods({ floods, units }) {
  return (
    <Section testID="highest-floods" title="Highest floods">
      {highestFloods(floods, SHOWN).map((flood) => (
        <Flood key={flood.date} flood={flood} units={units} />
      ))}
    </Section>
  );
}
