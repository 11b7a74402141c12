export const weatherJobs = () => [];
