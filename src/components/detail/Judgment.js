import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS } from '../ui/theme.js';

const useStyles = makeStyles((theme) => ({
  box: { gap: 2, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.control },
  danger: { backgroundColor: theme.dangerGround },
  notice: { backgroundColor: theme.noticeGround },
  plain: { backgroundColor: theme.soft },
  caution: { flexDirection: 'row', gap: 5 },
  icon: { marginTop: 1 },
  words: { flex: 1 },
}));

const withUnitsAttached = (sentence) => sentence.replace(/(\d) (?=(cfs|ft|m|mi|km|AM|PM)\b)/g, '$1\u00a0');

/** The long form of a `judgeGauge`, on its tone's ground. */
export const Judgment = memo(function Judgment({ tone, long, note, caution }) {
  const styles = useStyles();
  return (
    <View testID="judgment" accessible style={[styles.box, styles[tone]]}>
      <Text variant="strong" color={tone === 'plain' ? 'ink' : tone}>
        {withUnitsAttached(long)}
      </Text>
      {note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
      {caution && (
        <View style={styles.caution}>
          <Icon name="alert-circle-outline" size={16} style={styles.icon} />
          <Text variant="caption" style={styles.words}>
            {caution}
          </Text>
        </View>
      )}
    </View>
  );
});
