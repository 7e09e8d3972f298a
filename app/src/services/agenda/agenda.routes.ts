import type { Feature } from '../../types/feature';

export const agendaFeature: Feature = {};
