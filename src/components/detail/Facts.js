import { View } from 'react-native';
import { Text } from '../ui/Text.js';
import { makeStyles } from '../ui/theme.js';

const useStyles = makeStyles((theme) => ({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    rowGap: 8,
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: theme.line,
  },
  fact: { minWidth: '30%' },
}));

/** The row of `{title, value}` under a chart. */
export function Facts({ facts }) {
  const styles = useStyles();
  if (facts.length === 0) return null;
  return (
    <View testID="chart-facts" style={styles.facts}>
      {facts.map(({ title, value }) => (
        <View key={title} accessible style={styles.fact}>
          <Text variant="caption" color="muted">
            {title}
          </Text>
          <Text variant="strong" tabular>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
