import type { Migration } from '../src/types/database';
import { ownedBy, primary, required } from './columns';

export const partners: Migration = {
  name: '0047-partners',
  async up({ schema }) {
    await schema
      .createTable('partners')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('tier', 'text')
      .addColumn('description', 'text')
      .addColumn('links', 'text', required)
      .addColumn('logoId', 'text')
      .addColumn('booth', 'text')
      .addColumn('pin', 'text')
      .addColumn('order', 'integer', required)
      .execute();
    for (const [table, column, target] of [
      ['partnerStaff', 'registrationId', 'participants.registrationId'],
      ['partnerSessions', 'sessionId', 'sessions.id'],
      ['partnerVisits', 'userId', 'users.id'],
    ] as const) {
      await schema
        .createTable(table)
        .addColumn('partnerId', 'text', ownedBy('partners.id'))
        .addColumn(column, 'text', ownedBy(target))
        .addPrimaryKeyConstraint(`${table}_pair`, ['partnerId', column])
        .execute();
      await schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();
    }
    await schema
      .createTable('leads')
      .addColumn('id', 'text', primary)
      .addColumn('partnerId', 'text', ownedBy('partners.id'))
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('state', 'text', required)
      .addColumn('source', 'text', required)
      .addColumn('at', 'bigint', required)
      .addUniqueConstraint('leads_pair', ['partnerId', 'userId'])
      .execute();
    await schema.createIndex('leads_by_userId').on('leads').column('userId').execute();
    await schema
      .createTable('leadNotes')
      .addColumn('leadId', 'text', ownedBy('leads.id'))
      .addColumn('id', 'text', required)
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('authorId', 'text', ownedBy('users.id'))
      .addColumn('text', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addPrimaryKeyConstraint('leadNotes_key', ['leadId', 'id'])
      .execute();
    for (const column of ['userId', 'authorId'])
      await schema.createIndex(`leadNotes_by_${column}`).on('leadNotes').column(column).execute();
  },
};
