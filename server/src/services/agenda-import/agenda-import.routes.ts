import type { Feature } from '../../lib/context';

export const agendaImport: Feature = {};
