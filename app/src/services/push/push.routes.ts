import type { Feature } from '../../types/feature';

export const pushFeature: Feature = {};
