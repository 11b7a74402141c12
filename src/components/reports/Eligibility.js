import { ActivityIndicator, View } from 'react-native';
import { eligibilityWords } from '../../../rules/reports/messages.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { makeStyles, RADIUS, useTheme } from '../ui/theme.js';

const OBSTACLE_ICONS = {
  denied: 'location-outline',
  approximate: 'locate-outline',
  rough: 'locate-outline',
  noRiverMap: 'map-outline',
  tooFar: 'walk-outline',
};

const useStyles = makeStyles((theme) => ({
  eligibility: { gap: 8 },
  obstacle: { padding: 12, borderRadius: RADIUS.control, backgroundColor: theme.noticeGround },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  words: { flex: 1 },
}));

/** Where the user stands: at which water, or what keeps them from posting. */
export function Eligibility({ eligibility, isElsewhere, units, onAllowLocation }) {
  const theme = useTheme();
  const styles = useStyles();
  const { kind } = eligibility;
  const { title, detail } = eligibilityWords(eligibility, units);
  const isObstacle = kind in OBSTACLE_ICONS;
  const icon = kind === 'atWater' ? 'checkmark-circle' : OBSTACLE_ICONS[kind];

  return (
    <View style={styles.eligibility}>
      <View testID="eligibility" aria-live="polite" style={[styles.row, isObstacle && styles.obstacle]}>
        {icon ? (
          <Icon name={icon} color={isObstacle ? 'notice' : 'accent'} />
        ) : (
          <ActivityIndicator color={theme.accent} aria-hidden />
        )}
        <View style={styles.words}>
          <Text variant="strong" color={isObstacle ? 'notice' : 'ink'}>
            {title}
          </Text>
          <Text variant="caption" color={isObstacle || isElsewhere ? 'notice' : 'muted'}>
            {isElsewhere ? `You’re away from the gauge you opened. ${detail}` : detail}
          </Text>
        </View>
      </View>
      {(kind === 'denied' || kind === 'approximate') && (
        <Button
          title={eligibility.canAsk ? 'Continue' : 'Open Settings'}
          variant="soft"
          onPress={onAllowLocation}
        />
      )}
    </View>
  );
}
