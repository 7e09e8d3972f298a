import type { Endpoints } from '../endpoint';

export const questionsApi = {} satisfies Endpoints;

export interface QuestionsEvents {}
