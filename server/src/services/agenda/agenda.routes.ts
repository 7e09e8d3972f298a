import type { Feature } from '../../lib/context';

export const agenda: Feature = {};
