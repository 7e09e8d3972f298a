import type { Feature } from '../../lib/context';

export const chat: Feature = {};
