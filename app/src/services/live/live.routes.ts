import type { Feature } from '../../types/feature';

export const liveFeature: Feature = {};
