import type { Feature } from '../../lib/context';

export const venue: Feature = {};
