import type { Feature } from '../../types/feature';

export const peopleFeature: Feature = {};
