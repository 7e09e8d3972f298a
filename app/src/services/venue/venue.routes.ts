import type { Feature } from '../../types/feature';

export const venueFeature: Feature = {};
