import { View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { makeStyles } from './theme.js';

const useStyles = makeStyles((theme) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 9,
  },
  accent: { backgroundColor: theme.soft },
  muted: { backgroundColor: theme.soft },
  notice: { backgroundColor: theme.noticeGround },
  danger: { backgroundColor: theme.dangerGround },
  title: { flexShrink: 1 },
}));

/** A word on a tinted ground. `tone` is accent, muted, notice or danger. */
export function Tag({ title, icon, tone = 'accent' }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.title}>
        {title}
      </Text>
    </View>
  );
}
