import type { Feature } from '../../lib/context';

export const essentials: Feature = {};
