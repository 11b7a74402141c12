// All of a scene's report areas share a few paths, so a hundred cost no more elements than one.
import { Path } from 'react-native-svg';
import { circlePath, dotPath, shapeAtEach } from '../../../../rules/map/path.js';
import { BADGE_RADIUS } from '../../../../rules/map/reportCircles.js';
import { useTheme } from '../../ui/theme.js';

// From the badge's center: a speech bubble, and the three dots in it.
const BUBBLE = 'm-4.4 2.4a5 5 0 1 1 2 2l-2.8 .8z';
const ELLIPSIS = 'm-2.4 0h.01m2.4 0h.01m2.4 0h.01';

export function ReportCircles({ circles }) {
  const { accent } = useTheme();
  if (circles.length === 0) return null;
  return (
    <Path
      testID="report-circle"
      d={circles.map(circlePath).join('')}
      fill={accent}
      fillOpacity={0.12}
      stroke={accent}
      strokeWidth={1.25}
      strokeLinecap="butt"
      strokeDasharray={[4, 3]}
    />
  );
}

export function ReportBadges({ badges }) {
  const { accent, onAccent, card } = useTheme();
  if (badges.length === 0) return null;
  const discs = badges.map(({ x, y }) => dotPath(x, y)).join('');
  return (
    <>
      <Path d={discs} stroke={card} strokeWidth={2 * BADGE_RADIUS} />
      <Path d={discs} stroke={accent} strokeWidth={2 * BADGE_RADIUS - 3} testID="report-badge" />
      <Path d={shapeAtEach(badges, BUBBLE)} fill={onAccent} />
      <Path d={shapeAtEach(badges, ELLIPSIS)} stroke={accent} strokeWidth={1.5} />
    </>
  );
}
