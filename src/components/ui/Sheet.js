import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapShield, oncePerDoubleTap } from './DoubleTapShield.js';
import { IconButton } from './IconButton.js';
import { MessageSlot } from './Messages.js';
import { LARGEST, LargestText, PinnedText, Text } from './Text.js';
import { makeStyles, MARGIN } from './theme.js';

const useStyles = makeStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: theme.background,
  },
  undimmed: { backgroundColor: 'transparent' },
  overMap: { height: '64%', boxShadow: `0 0 0 1px ${theme.line}, ${theme.shadow}` },
  tall: { height: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: MARGIN,
    paddingRight: 6,
    paddingTop: 12,
  },
  title: { flex: 1, paddingVertical: 7 },
  scroll: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: MARGIN, paddingBottom: 4 },
  footer: { gap: 8, paddingHorizontal: MARGIN, paddingTop: 12 },
}));

// On a small phone, or with large text, a sheet has no room to spare for the map.
const SHARES_SCREEN_FROM_HEIGHT = 600;

/**
 * A panel at the bottom of a dimmed screen, for a `transparentModal` route. `footer` stays put. One that is
 * `overMap` leaves the top third of the map in plain view.
 */
export function Sheet({ title, onClose, footer, scroll = true, inModal = false, overMap = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const size = overMap && [styles.overMap, height / fontScale < SHARES_SCREEN_FROM_HEIGHT && styles.tall];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, overMap && styles.undimmed, { paddingTop: insets.top + 16 }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={oncePerDoubleTap(onClose)}
        style={StyleSheet.absoluteFill}
      />
      <MessageSlot aboveSheet />
      <View
        {...(!inModal && { role: 'dialog', 'aria-modal': true, 'aria-label': title })}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.panel, size, { paddingBottom: Math.max(insets.bottom, MARGIN) }]}
      >
        <View style={styles.header}>
          <PinnedText>
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
          </PinnedText>
          <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && (
          <View style={styles.footer}>
            <PinnedText>{footer}</PinnedText>
          </View>
        )}
      </View>
      <DoubleTapShield />
    </KeyboardAvoidingView>
  );
}

/** A Sheet over the current screen, shown for as long as it is rendered. Its text grows even if a header opened it. */
export function ModalSheet(props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <LargestText value={LARGEST}>
        <Sheet {...props} inModal />
      </LargestText>
    </Modal>
  );
}
