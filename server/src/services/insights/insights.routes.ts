import type { Feature } from '../../lib/context';

export const insights: Feature = {};
