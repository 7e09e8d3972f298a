import type { Migration } from '../src/types/database';

export const updates: Migration = {
  name: '0012-updates',
  async up() {},
};
