// Toasts and lasting notices take room of their own in the front screen, so that they never cover a control.
import { createContext, useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { PinnedText, Text } from './Text.js';
import { makeStyles, MARGIN, RADIUS } from './theme.js';

const SHORTEST_TOAST_MS = 3500;
const MS_PER_CHARACTER = 70;

const MessagesContext = createContext({ slots: [], setSlots() {} });

const useStyles = makeStyles((theme) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: MARGIN,
    paddingVertical: 12,
  },
  toast: { backgroundColor: theme.ink },
  aboveSheet: { marginHorizontal: MARGIN, marginBottom: 8, borderRadius: RADIUS.control },
  notice: { borderTopWidth: 1, borderColor: theme.notice, backgroundColor: theme.noticeGround },
  words: { flex: 1, gap: 2 },
}));

/**
 * Holds what the slots inside it show. A `toast`, `{message, tone}`, passes. A `notice`,
 * `{title, detail, onDismiss}`, stays until it is answered.
 */
export function Messages({ toast, onToastDone, notice, children }) {
  const [slots, setSlots] = useState([]);
  const spokenNotice = notice && `${notice.title}. ${notice.detail}`;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onToastDone,
      Math.max(SHORTEST_TOAST_MS, toast.message.length * MS_PER_CHARACTER),
    );
    return () => clearTimeout(timer);
  }, [toast, onToastDone]);

  useEffect(() => {
    if (spokenNotice) AccessibilityInfo.announceForAccessibility(spokenNotice);
  }, [spokenNotice]);

  return <MessagesContext value={{ toast, notice, slots, setSlots }}>{children}</MessagesContext>;
}

function Toast({ message, tone, aboveSheet }) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.strip, styles.toast, aboveSheet && styles.aboveSheet]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color="background" />
      <Text variant="strong" color="background" style={styles.words}>
        {message}
      </Text>
    </View>
  );
}

function LastingNotice({ title, detail, onDismiss }) {
  const styles = useStyles();
  return (
    <View testID="lasting-notice" role="alert" style={[styles.strip, styles.notice]}>
      <View style={styles.words}>
        <Text variant="strong" color="notice">
          {title}
        </Text>
        <Text variant="caption" color="notice">
          {detail}
        </Text>
      </View>
      <Button round title="OK" onPress={onDismiss} />
    </View>
  );
}

/** Where messages show, if no later screen has a slot too. A sheet has no room to spare for a notice. */
export function MessageSlot({ aboveSheet = false, bottomInset = 0 }) {
  const { toast, notice, slots, setSlots } = useContext(MessagesContext);
  const id = useId();
  // A toast that was up before a sheet opened stays behind it.
  const [earlierToast] = useState(aboveSheet && toast);

  useLayoutEffect(() => {
    setSlots((all) => [...all, { id, aboveSheet, earlierToast }]);
    return () => setSlots((all) => all.filter((slot) => slot.id !== id));
  }, [id, aboveSheet, earlierToast, setSlots]);

  const hasToast = toast && slots.findLast((slot) => slot.earlierToast !== toast)?.id === id;
  const hasNotice = notice && slots.findLast((slot) => !slot.aboveSheet)?.id === id;
  if (!hasToast && !hasNotice) return null;
  return (
    <PinnedText>
      <View style={{ marginBottom: bottomInset }}>
        {hasToast && <Toast {...toast} aboveSheet={aboveSheet} />}
        {hasNotice && <LastingNotice {...notice} />}
      </View>
    </PinnedText>
  );
}

/** True inside the tabs, whose screens stay mounted behind one another and share the tab bar's slot. */
export const InTabs = createContext(false);
