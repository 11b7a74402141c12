import { memo } from 'react';
import { View } from 'react-native';
import { FONTS } from './fonts.js';
import { Icon } from './Icon.js';
import { MessageSlot } from './Messages.js';
import { Text } from './Text.js';
import { makeStyles } from './theme.js';
import { Touchable } from './Touchable.js';

const useStyles = makeStyles((theme) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  chosen: { fontFamily: FONTS.strong },
}));

/** `tabs` are `{name, title, icon}`. */
export const TabBar = memo(function TabBar({ tabs, current, bottomInset, onSelect }) {
  const styles = useStyles();
  return (
    <>
      <MessageSlot />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottomInset, 4) }]}>
        {tabs.map(({ name, title, icon }) => {
          const chosen = name === current;
          const color = chosen ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={title}
              aria-selected={chosen}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <Icon name={chosen ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="tiny" color={color} maxFontSizeMultiplier={1.2} style={chosen && styles.chosen}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
});
