import type { Migration } from '../src/types/database';

export const questions: Migration = {
  name: '0008-questions',
  async up() {},
};
