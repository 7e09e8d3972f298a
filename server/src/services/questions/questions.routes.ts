import type { Feature } from '../../lib/context';

export const questions: Feature = {};
