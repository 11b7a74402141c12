export function createGauges(_context) {
  return { summary: async () => ({ count: 0, fetchedAt: null }) };
}
