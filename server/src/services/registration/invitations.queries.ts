import type { InvitationStatus } from '@core/types/api/participants';
import { toIso } from '@core/utils/time/forum-time';
import type { Db, Tx } from '../../types/database';
import { REVIEWER_DOMAIN } from '../../utils/registration/desk-text';

const PAGE = 1000;

export async function selectInvitationStatus(
  db: Db,
  remindBefore: number,
  jobKind: string,
): Promise<Omit<InvitationStatus, 'undelivered' | 'fingerprint'>> {
  const { lastInvitedAt, ...people } = await db
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .where('participants.email', 'not like', `%${REVIEWER_DOMAIN}`)
    .select(({ fn }) => {
      const all = fn.countAll<number>();
      const absent = all.filterWhere('users.id', 'is', null).filterWhere('suspensions.email', 'is', null);
      return [
        all.as('registered'),
        fn.count<number>('users.id').as('signedIn'),
        absent.filterWhere('invitedAt', 'is', null).as('uninvited'),
        absent.filterWhere('invitedAt', '<=', remindBefore).as('remindable'),
        absent.filterWhere('invitedAt', 'is not', null).filterWhere('invitation', '=', 'failed').as('failed'),
        fn.max('invitedAt').as('lastInvitedAt'),
      ];
    })
    .executeTakeFirstOrThrow();
  const mail = await db
    .selectFrom('jobs')
    .where('kind', '=', jobKind)
    .where('failedAt', 'is', null)
    .select(({ fn }) => [
      fn.countAll<number>().as('sending'),
      fn.max<string | null>('lastError').as('delayReason'),
    ])
    .executeTakeFirstOrThrow();
  return { ...people, ...mail, lastInvitedAt: lastInvitedAt === null ? null : toIso(lastInvitedAt) };
}

export const selectUndelivered = (db: Db, limit: number): Promise<InvitationStatus['undelivered']> =>
  db
    .selectFrom('participants')
    .select(['deskId as id', 'email', 'name', 'invitationFailure as reason'])
    .where('invitation', '=', 'failed')
    .where('invitedAt', 'is not', null)
    .where('deskId', 'is not', null)
    .where('email', 'not in', db.selectFrom('users').select('email'))
    .where('email', 'not in', db.selectFrom('suspensions').select('email'))
    .orderBy('email')
    .limit(limit)
    .$narrowType<{ id: string; reason: string }>()
    .execute();

/** Marks the next page of people without an account as invited, and gives their addresses in order. */
export async function claimInvitees(
  tx: Tx,
  after: string,
  remindBefore: number,
  now: number,
): Promise<string[]> {
  const rows = await tx
    .selectFrom('participants')
    .leftJoin('users', 'users.email', 'participants.email')
    .leftJoin('suspensions', 'suspensions.email', 'participants.email')
    .select('participants.email')
    .where('participants.email', '>', after)
    .where('participants.email', 'not like', `%${REVIEWER_DOMAIN}`)
    .where('users.id', 'is', null)
    .where('suspensions.email', 'is', null)
    .where(({ eb, or }) => or([eb('invitedAt', 'is', null), eb('invitedAt', '<=', remindBefore)]))
    .orderBy('participants.email')
    .limit(PAGE)
    .execute();
  const emails = rows.map(({ email }) => email);
  if (emails.length > 0)
    await tx
      .updateTable('participants')
      .set({ invitedAt: now, invitation: 'sending' })
      .where('email', 'in', emails)
      .execute();
  return emails;
}

export async function countInvitedAt(db: Db, invitedAt: number): Promise<number> {
  const { invited } = await db
    .selectFrom('participants')
    .select(({ fn }) => fn.countAll<number>().as('invited'))
    .where('invitedAt', '=', invitedAt)
    .executeTakeFirstOrThrow();
  return invited;
}

export async function insertNote(tx: Tx, id: string, text: string): Promise<void> {
  await tx.insertInto('invitationNotes').values({ id, text }).execute();
}

export async function selectNote(db: Db, id: string): Promise<string | null> {
  return (
    (await db.selectFrom('invitationNotes').select('text').where('id', '=', id).executeTakeFirst())?.text ??
    null
  );
}
