import type { Endpoints } from '../endpoint';

export const agendaImportApi = {} satisfies Endpoints;

export interface AgendaImportEvents {}
