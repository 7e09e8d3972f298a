import type { Endpoints } from '../endpoint';

export const participantsApi = {} satisfies Endpoints;

export interface ParticipantsEvents {}
