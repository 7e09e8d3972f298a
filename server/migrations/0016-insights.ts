import type { Migration } from '../src/types/database';

export const insights: Migration = {
  name: '0016-insights',
  async up() {},
};
