import type { Feature } from '../../types/feature';

export const meetingsFeature: Feature = {};
