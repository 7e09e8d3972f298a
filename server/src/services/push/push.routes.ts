import type { Feature } from '../../lib/context';

export const push: Feature = {};
