export function createRivers(_context) {
  return {};
}
