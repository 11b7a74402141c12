export function useLogbookUpkeep() {}
