import type { Feature } from '../../lib/context';

export const meetings: Feature = {};
