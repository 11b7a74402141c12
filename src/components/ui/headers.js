import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton.js';
import { LARGEST_PINNED, Text } from './Text.js';
import { MARGIN, TOUCH_TARGET } from './theme.js';

// On a narrower phone, a title that grew would push its buttons onto a line of their own, or be cut to a syllable.
const TITLES_GROW_FROM_WIDTH = 375;

const useLargestTitle = () => (useWindowDimensions().width < TITLES_GROW_FROM_WIDTH ? 1 : LARGEST_PINNED);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  tab: {
    rowGap: 8,
    minHeight: TOUCH_TARGET + 20,
    paddingHorizontal: MARGIN,
    paddingTop: 12,
    paddingBottom: 8,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  gear: { marginRight: -10 },
  back: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  backTitle: { flex: 1 },
  section: { marginTop: 6 },
});

/** The top of a tab: its title, its actions as children, and the gear. */
export function TabHeader({ title, onOpenSettings, children }) {
  const largest = useLargestTitle();
  return (
    <View style={[styles.row, styles.tab]}>
      <Text variant="display" maxFontSizeMultiplier={largest}>
        {title}
      </Text>
      <View style={styles.actions}>
        {children}
        {onOpenSettings && (
          <IconButton
            icon="settings-outline"
            label="Settings"
            color="accent"
            onPress={onOpenSettings}
            style={styles.gear}
          />
        )}
      </View>
    </View>
  );
}

/** The top of a screen that was opened from another. A `reminder` stands for a title that has scrolled away. */
export function BackHeader({ title, reminder, onBack, children }) {
  const largest = useLargestTitle();
  return (
    <View style={styles.back}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <View style={styles.backTitle}>
        {title && <Text variant="title">{title}</Text>}
        {reminder && (
          <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={largest}>
            {reminder}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function SectionHeader({ title, aside, children }) {
  return (
    <View style={[styles.row, styles.section]}>
      <Text variant="heading">{title}</Text>
      {aside && (
        <Text variant="caption" color="muted">
          {aside}
        </Text>
      )}
      {children}
    </View>
  );
}
