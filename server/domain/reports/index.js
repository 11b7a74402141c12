export function createReports(_context) {
  return {};
}
