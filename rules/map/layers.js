// Android repaints a whole SVG at any change, on the thread that moves the map, so a layer costs its pixels:
// (1 + 2 × margin)² × resolution² screens. `margin` is how far it reaches past each edge, as a share of the screen.
// The layers of a resting map add up to 3 screens, and a gesture repaints only `passing`, which is under 1.
export const LAYERS = {
  gauges: { margin: 0.1, resolution: 1 },
  rivers: { margin: 0.24, resolution: 0.5 },
  // There are four of these.
  dashes: { margin: 0, resolution: 0.5 },
  passing: { margin: 0.2, resolution: 0.7 },
  // Repainted at every step of playback.
  week: { margin: 0, resolution: 1 },
};
