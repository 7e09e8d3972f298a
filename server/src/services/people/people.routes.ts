import type { Feature } from '../../lib/context';

export const people: Feature = {};
