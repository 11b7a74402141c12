import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InTabs, MessageSlot } from './Messages.js';
import { PinnedText } from './Text.js';
import { makeStyles, MARGIN } from './theme.js';

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: MARGIN, paddingBottom: 24 },
  footer: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.card,
  },
}));

/**
 * Safe areas, scrolling and the keyboard, solved once. `header` and `footer` (a row of buttons) stay put.
 * A screen that brings its own list sets `scroll` to false. Other props go to the ScrollView.
 */
export function Screen({ header, footer, scroll = true, children, ...scrollProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(InTabs);
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: Math.max(insets.top, 8) }]}>
      <PinnedText>{header}</PinnedText>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {!inTabs && <MessageSlot bottomInset={footer ? 0 : insets.bottom} />}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}>
          <PinnedText>{footer}</PinnedText>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
