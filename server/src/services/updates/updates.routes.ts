import type { Feature } from '../../lib/context';

export const updates: Feature = {};
