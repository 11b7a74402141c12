import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { Icon } from '../../ui/Icon.js';
import { makeStyles, useTheme } from '../../ui/theme.js';
import { discAt } from './discAt.js';

const keyOf = ({ lat, lon }) => `${lat} ${lon}`;

const useStyles = makeStyles((theme) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: theme.card,
    backgroundColor: theme.accent,
  },
}));

export function ReportCircles({ circles }) {
  const { accent } = useTheme();
  return circles.map(({ area, x, y, radius }) => (
    <Circle
      key={keyOf(area)}
      testID="report-circle"
      cx={x}
      cy={y}
      r={radius}
      fill={accent}
      fillOpacity={0.12}
      stroke={accent}
      strokeWidth={1.25}
      strokeDasharray={[3, 4]}
    />
  ));
}

export function ReportBadges({ circles }) {
  const styles = useStyles();
  return circles.map(({ area, badge }) => (
    <View key={keyOf(area)} testID="report-badge" style={[styles.badge, discAt(badge, badge.radius)]}>
      <Icon name="chatbubble-ellipses" size={12} color="onAccent" />
    </View>
  ));
}
