import type { Migration } from '../src/types/database';

export const meetings: Migration = {
  name: '0011-meetings',
  async up() {},
};
