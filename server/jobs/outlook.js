export const outlookJobs = () => [];
