import type { Migration } from '../src/types/database';
import { linkedTo, primary, required } from './columns';

export const venue: Migration = {
  name: '0013-venue',
  async up(db) {
    await db.schema
      .createTable('floors')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('imageId', 'text', linkedTo('images.id'))
      .addColumn('aspectRatio', 'double precision')
      .addColumn('order', 'integer', required)
      .execute();
  },
};
