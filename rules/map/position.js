import { dpOfMeters, screenPoint } from './camera.js';
import { isOnScreen, MARGIN } from './path.js';

/** Where the user is, as `{x, y, accuracyRadius}`, or null when that is unknown or out of sight. */
export function placePosition(fix, view) {
  if (!fix) return null;
  const { x, y } = screenPoint(view, fix);
  if (!isOnScreen(view, x, y, MARGIN)) return null;
  return { x, y, accuracyRadius: Math.min(view.height, dpOfMeters(view, fix.accuracyM ?? 0)) };
}
