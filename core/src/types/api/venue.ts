import type { Endpoints } from '../endpoint';

export const venueApi = {} satisfies Endpoints;

export interface VenueCollections {}
