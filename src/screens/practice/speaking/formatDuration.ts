import moment from 'moment';

export const formatDuration = (durationMs: number): string => moment.utc(durationMs).format('m:ss');
