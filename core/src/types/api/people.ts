import type { Endpoints } from '../endpoint';

export const peopleApi = {} satisfies Endpoints;

export interface PeopleEvents {}
