export function createPlayback(_context) {
  return {};
}
