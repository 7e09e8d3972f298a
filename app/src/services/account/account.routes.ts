import type { Feature } from '../../types/feature';

export const accountFeature: Feature = {};
