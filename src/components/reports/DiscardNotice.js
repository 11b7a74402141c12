import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { makeStyles, MARGIN } from '../ui/theme.js';

// Clear of the tab bar and of a screen's footer.
const LIFT = 88;

const useStyles = makeStyles((theme) => ({
  card: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderColor: theme.notice,
    backgroundColor: theme.noticeGround,
  },
  words: { flex: 1, gap: 2 },
}));

/** Says that a post was not shared. Unlike a toast, it stays over every screen until it is answered. */
export function DiscardNotice({ title, detail, onDismiss }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${detail}`), [title, detail]);

  return (
    <Card
      floating
      testID="discard-notice"
      role="alert"
      style={[styles.card, { bottom: insets.bottom + LIFT }]}
    >
      <View style={styles.words}>
        <Text variant="strong" color="notice">
          {title}
        </Text>
        <Text variant="caption" color="notice">
          {detail}
        </Text>
      </View>
      <Button round title="OK" onPress={onDismiss} />
    </Card>
  );
}
