export function useOutboxUpkeep() {}
