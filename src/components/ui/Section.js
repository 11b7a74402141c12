import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from './CardRow.js';
import { SectionHeader } from './headers.js';

const styles = StyleSheet.create({ section: { gap: 8 } });

/** Its children as the rows of one card, under a title if it has one. With no rows it draws nothing. */
export function Section({ title, aside, testID, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View testID={testID} style={styles.section}>
      {title && <SectionHeader title={title} aside={aside} />}
      <View>
        {rows.map((row, index) => (
          <CardRow key={row.key} index={index} count={rows.length}>
            {row}
          </CardRow>
        ))}
      </View>
    </View>
  );
}
