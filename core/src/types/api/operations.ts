import type { Endpoints } from '../endpoint';

export const operationsApi = {} satisfies Endpoints;
