/** Whether a write failed for lack of room. AsyncStorage says so only in words, and can reject with a list. */
export const isFull = (failure) => [failure].flat().some((error) => /full|space|quota/i.test(String(error)));
