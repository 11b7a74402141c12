import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../ui/Button.js';
import { TabHeader } from '../ui/headers.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { MARGIN } from '../ui/theme.js';

// Below this, the button's words would push it under the title.
const WORDS_FROM_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  return (
    <>
      <TabHeader title="Logbook" onOpenSettings={onOpenSettings}>
        {width / fontScale >= WORDS_FROM_WIDTH ? (
          <Button title="New entry" icon="add" round onPress={onNewEntry} />
        ) : (
          <IconButton icon="add" label="New entry" color="accent" size={28} onPress={onNewEntry} />
        )}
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
