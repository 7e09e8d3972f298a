import type { Endpoints } from '../endpoint';

export const meetingsApi = {} satisfies Endpoints;

export interface MeetingsEvents {}
