import { gaugesJobs } from './gauges.js';
import { outlookJobs } from './outlook.js';
import { playbackJobs } from './playback.js';
import { reportsJobs } from './reports.js';
import { riversJobs } from './rivers.js';
import { weatherJobs } from './weather.js';

const AREAS = [gaugesJobs, playbackJobs, riversJobs, weatherJobs, reportsJobs, outlookJobs];

export const allJobs = ({ domain, settings }) => AREAS.flatMap((jobsOf) => jobsOf({ domain, settings }));
