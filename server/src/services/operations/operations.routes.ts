import type { Feature } from '../../lib/context';

export const operations: Feature = {};
