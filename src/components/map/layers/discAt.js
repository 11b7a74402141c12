/** The style of a round View centered on a screen point. */
export const discAt = ({ x, y }, radius) => ({
  position: 'absolute',
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
  borderRadius: radius,
});
