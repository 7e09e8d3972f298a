import type { Feature } from '../../lib/context';

export const live: Feature = {};
