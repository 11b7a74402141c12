export function useOutlookUpkeep() {}
