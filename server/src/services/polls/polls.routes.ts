import type { Feature } from '../../lib/context';

export const polls: Feature = {};
