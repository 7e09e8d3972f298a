import type { Endpoints } from '../endpoint';

export const scheduleApi = {} satisfies Endpoints;
