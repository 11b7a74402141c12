// All of a scene's report areas share a few paths, so a hundred cost no more elements than one.
import { G, Path } from 'react-native-svg';
import { circlePath, dotPath, inBands, pointText } from '../../../../rules/map/path.js';
import { BADGE_RADIUS } from '../../../../rules/map/reportCircles.js';
import { useTheme } from '../../ui/theme.js';

// From the badge's center: a speech bubble, and the three dots in it.
const BUBBLE = 'm-4.4 2.4a5 5 0 1 1 2 2l-2.8 .8z';
const ELLIPSIS = 'm-2.4 0h.01m2.4 0h.01m2.4 0h.01';

export function ReportCircles({ circles }) {
  const { accent } = useTheme();
  if (circles.length === 0) return null;
  const outlines = inBands(circles).map((band) => band.map(circlePath).join(''));
  return (
    <>
      <Path testID="report-circle" d={outlines.join('')} fill={accent} fillOpacity={0.12} />
      <G stroke={accent} strokeWidth={1.25} strokeLinecap="butt" strokeDasharray={[4, 3]}>
        {outlines.filter(Boolean).map((path, band) => (
          <Path key={band} d={path} />
        ))}
      </G>
    </>
  );
}

export function ReportBadges({ badges }) {
  const { accent, onAccent, card } = useTheme();
  if (badges.length === 0) return null;
  const atEach = (pathAt) => badges.map(({ x, y }) => pathAt(x, y)).join('');
  const shapeAtEach = (shape) => atEach((x, y) => `M${pointText(x, y)}${shape}`);
  const discs = atEach(dotPath);
  return (
    <>
      <Path d={discs} stroke={card} strokeWidth={2 * BADGE_RADIUS} />
      <Path d={discs} stroke={accent} strokeWidth={2 * BADGE_RADIUS - 3} testID="report-badge" />
      <Path d={shapeAtEach(BUBBLE)} fill={onAccent} />
      <Path d={shapeAtEach(ELLIPSIS)} stroke={accent} strokeWidth={1.5} />
    </>
  );
}
