import type { Migration } from '../src/types/database';

export const venue: Migration = {
  name: '0013-venue',
  async up() {},
};
