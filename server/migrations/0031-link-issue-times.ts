import type { Migration } from '../src/types/database';
import { defaulting } from './columns';

export const linkIssueTimes: Migration = {
  name: '0031-link-issue-times',
  async up(db) {
    await db.schema.alterTable('signInLinks').addColumn('issuedAt', 'bigint', defaulting(0)).execute();
  },
};
