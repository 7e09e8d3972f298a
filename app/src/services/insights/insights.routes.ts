import type { Feature } from '../../types/feature';

export const insightsFeature: Feature = {};
