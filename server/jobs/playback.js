export const playbackJobs = () => [];
