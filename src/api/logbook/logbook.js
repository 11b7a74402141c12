export const createLogbook = () => ({});
