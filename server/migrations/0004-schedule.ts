import type { Migration } from '../src/types/database';

export const schedule: Migration = {
  name: '0004-schedule',
  async up() {},
};
