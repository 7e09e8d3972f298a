import type { Feature } from '../../types/feature';

export const forumFeature: Feature = {};
