import type { ClientEvents, Endpoints } from '../endpoint';

export const chatApi = {} satisfies Endpoints;

export const chatClientEvents = {} satisfies ClientEvents;

export interface ChatEvents {}
