import type { Endpoints } from '../endpoint';

export const essentialsApi = {} satisfies Endpoints;

export interface EssentialsCollections {}
