import type { Feature } from '../../types/feature';

export const agendaImportFeature: Feature = {};
