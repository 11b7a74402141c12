export const reportsJobs = () => [];
