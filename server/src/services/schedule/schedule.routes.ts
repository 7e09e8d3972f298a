import type { Feature } from '../../lib/context';

export const schedule: Feature = {};
