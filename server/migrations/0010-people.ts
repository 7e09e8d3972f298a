import type { Migration } from '../src/types/database';

export const people: Migration = {
  name: '0010-people',
  async up() {},
};
