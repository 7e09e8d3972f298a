import type { Migration } from '../src/types/database';

export const polls: Migration = {
  name: '0007-polls',
  async up() {},
};
