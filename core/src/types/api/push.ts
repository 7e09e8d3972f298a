import type { Endpoints } from '../endpoint';

export const pushApi = {} satisfies Endpoints;
