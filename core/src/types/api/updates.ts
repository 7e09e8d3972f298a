import type { Endpoints } from '../endpoint';

export const updatesApi = {} satisfies Endpoints;

export interface UpdatesEvents {}

export interface UpdatesCollections {}
