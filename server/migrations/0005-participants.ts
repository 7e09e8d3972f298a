import type { Migration } from '../src/types/database';

export const participants: Migration = {
  name: '0005-participants',
  async up() {},
};
