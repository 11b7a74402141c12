import { StyleSheet, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { TabHeader } from '../ui/headers.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: MARGIN,
    paddingBottom: 12,
  },
});

export function LogbookHeader({ onNewEntry, onOpenSettings }) {
  return (
    <>
      <TabHeader title="Logbook" onOpenSettings={onOpenSettings}>
        <Button title="New entry" icon="add" round onPress={onNewEntry} />
      </TabHeader>
      <View style={styles.promise}>
        <Icon name="lock-closed" size={14} color="muted" />
        <Text variant="caption" color="muted">
          Kept only on this phone
        </Text>
      </View>
    </>
  );
}
