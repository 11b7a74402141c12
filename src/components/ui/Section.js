import { Children } from 'react';
import { View } from 'react-native';
import { Card } from './Card.js';
import { SectionHeader } from './headers.js';
import { makeStyles } from './theme.js';

const useStyles = makeStyles((theme) => ({
  section: { gap: 8 },
  card: { paddingVertical: 0 },
  // The rule takes no room, so the first lies on the card's edge, and an empty row's on the next one's.
  row: { marginTop: -1, borderTopWidth: 1, borderColor: theme.line },
}));

/** Its children with rules between them, for a part of a Section that has several rows. */
export function Rows({ testID, children }) {
  const styles = useStyles();
  return (
    <View testID={testID}>
      {Children.toArray(children).map((row) => (
        <View key={row.key} style={styles.row}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** Its children as the rows of one card, under a title if it has one. With no rows it draws nothing. */
export function Section({ title, aside, testID, children }) {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) return null;
  return (
    <View testID={testID} style={styles.section}>
      {title && <SectionHeader title={title} aside={aside} />}
      <Card style={styles.card}>
        <Rows>{children}</Rows>
      </Card>
    </View>
  );
}
