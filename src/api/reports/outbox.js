export const createOutbox = () => ({});
