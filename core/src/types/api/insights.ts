import type { Endpoints } from '../endpoint';

export const insightsApi = {} satisfies Endpoints;
