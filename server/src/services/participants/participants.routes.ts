import type { Feature } from '../../lib/context';

export const participants: Feature = {};
