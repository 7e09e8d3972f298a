import type { Feature } from '../../types/feature';

export const essentialsFeature: Feature = {};
