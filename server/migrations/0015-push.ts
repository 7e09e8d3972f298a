import type { Migration } from '../src/types/database';

export const push: Migration = {
  name: '0015-push',
  async up() {},
};
