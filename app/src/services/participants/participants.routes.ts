import type { Feature } from '../../types/feature';

export const participantsFeature: Feature = {};
