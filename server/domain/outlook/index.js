export function createOutlook(_context) {
  return {};
}
