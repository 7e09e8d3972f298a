import type { Migration } from '../src/types/database';

export const essentials: Migration = {
  name: '0014-essentials',
  async up() {},
};
