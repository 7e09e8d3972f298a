import type { Migration } from '../src/types/database';

export const chat: Migration = {
  name: '0009-chat',
  async up() {},
};
