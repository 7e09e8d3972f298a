import type { ClientEvents, Endpoints } from '../endpoint';

export const liveApi = {} satisfies Endpoints;

export const liveClientEvents = {} satisfies ClientEvents;

export interface LiveEvents {}
