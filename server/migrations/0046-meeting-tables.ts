import type { Migration } from '../src/types/database';
import { defaulting, linkedTo, ownedBy, primary, required } from './columns';

export const meetingTables: Migration = {
  name: '0046-meeting-tables',
  async up(db) {
    await db.schema
      .createTable('meetingAreas')
      .addColumn('id', 'text', primary)
      .addColumn('name', 'text', required)
      .addColumn('tables', 'integer', required)
      .addColumn('opens', 'text', required)
      .addColumn('closes', 'text', required)
      .execute();
    await db.schema
      .createTable('areaHosts')
      .addColumn('areaId', 'text', ownedBy('meetingAreas.id'))
      .addColumn('email', 'text', ownedBy('participants.email'))
      .addPrimaryKeyConstraint('areaHosts_pair', ['areaId', 'email'])
      .execute();

    const meetings = db.schema.alterTable('meetings');
    await meetings.addColumn('areaId', 'text', linkedTo('meetingAreas.id')).execute();
    await meetings.addColumn('table', 'integer').execute();
    await meetings.addColumn('tableLost', 'integer', defaulting(0)).execute();

    await db.schema
      .createTable('unavailableTimes')
      .addColumn('id', 'text', primary)
      .addColumn('userId', 'text', ownedBy('users.id'))
      .addColumn('start', 'bigint', required)
      .addColumn('end', 'bigint', required)
      .execute();
    await db.schema
      .createTable('meetingRules')
      .addColumn('groupId', 'text', (column) => ownedBy('groups.id')(column).primaryKey())
      .addColumn('restricted', 'integer', required)
      .addColumn('fromGroupIds', 'text', required)
      .execute();

    await db.schema
      .createTable('assistants')
      .addColumn('id', 'text', primary)
      .addColumn('personEmail', 'text', ownedBy('participants.email'))
      .addColumn('assistantEmail', 'text', ownedBy('participants.email'))
      .addColumn('namedBy', 'text', required)
      .addColumn('createdAt', 'bigint', required)
      .addUniqueConstraint('assistants_pair', ['personEmail', 'assistantEmail'])
      .execute();
    await db.schema
      .createTable('assistedActions')
      .addColumn('meetingId', 'text', ownedBy('meetings.id'))
      .addColumn('action', 'text', required)
      .addColumn('assistantId', 'text', linkedTo('users.id'))
      .addColumn('side', 'text', required)
      .addColumn('at', 'bigint', required)
      .addPrimaryKeyConstraint('assistedActions_pair', ['meetingId', 'action'])
      .execute();

    for (const column of ['directoryVisibleAtFirst', 'meetingsEnabledAtFirst'])
      await db.schema.alterTable('participants').addColumn(column, 'integer', defaulting(1)).execute();

    for (const [table, ...columns] of [
      // It holds every column that the search for free tables reads.
      ['meetings', 'areaId', 'state', 'start', 'end', 'table'],
      ['areaHosts', 'email'],
      ['unavailableTimes', 'userId'],
      ['assistants', 'assistantEmail'],
      ['assistedActions', 'assistantId'],
    ] as const) {
      await db.schema.createIndex(`${table}_by_${columns[0]}`).on(table).columns(columns).execute();
    }
  },
};
