import type { Feature } from '../../types/feature';

export const updatesFeature: Feature = {};
