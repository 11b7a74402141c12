export const riversJobs = () => [];
