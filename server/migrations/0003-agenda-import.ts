import type { Migration } from '../src/types/database';

export const agendaImport: Migration = {
  name: '0003-agenda-import',
  async up() {},
};
