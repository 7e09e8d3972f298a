import type { Endpoints } from '../endpoint';

export const pollsApi = {} satisfies Endpoints;

export interface PollsEvents {}
