import type { Migration } from '../src/types/database';

export const live: Migration = {
  name: '0006-live',
  async up() {},
};
