export const gaugesJobs = () => [];
