import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1 },
});

/** A row of a card: an icon, a title over any detail, and a child at the far end. */
export function IconLine({ icon, title, detail, children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={22} color="accent" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
