import type { ReportOutcome } from '@core/types/api/people-safety';
import { PEOPLE_LIMITS } from '@core/types/limits/people';
import type { Db, Tx } from '../../types/database';
import type { DirectoryTables } from '../../types/tables/directory';
import { STAND_IN_NAMES } from '@core/types/stand-in-names';

type Report = DirectoryTables['personReports'];

export type ReportRow = Report & {
  reporterName: string | null;
  reportedId: string | null;
  deskId: string | null;
  suspendedAt: number | null;
};

export async function insertReport(tx: Tx, report: Omit<Report, 'outcome' | 'handledAt'>): Promise<void> {
  await tx.insertInto('personReports').values(report).execute();
}

export async function selectReportNote(db: Db, id: string): Promise<string | null | undefined> {
  return (await db.selectFrom('personReports').select('note').where('id', '=', id).executeTakeFirst())?.note;
}

/** The open reports, oldest first, then the latest handled ones. None is about `readerEmail`. */
export async function selectReports(db: Db, readerEmail: string): Promise<ReportRow[]> {
  const reports = db
    .selectFrom('personReports')
    .innerJoin('participants', 'participants.email', 'reportedEmail')
    .leftJoin('users as reporter', 'reporter.id', 'reporterId')
    .leftJoin('users as reported', 'reported.email', 'reportedEmail')
    .leftJoin('suspensions', 'suspensions.email', 'reportedEmail')
    .selectAll('personReports')
    .select(['reporter.displayName as reporterName', 'reported.id as reportedId', 'deskId'])
    .select('suspensions.createdAt as suspendedAt')
    .where('reportedEmail', '!=', readerEmail);
  const open = await reports.where('outcome', 'is', null).orderBy('personReports.createdAt').execute();
  const handled = await reports
    .where('outcome', 'is not', null)
    .orderBy('handledAt', 'desc')
    .limit(PEOPLE_LIMITS.handledReports)
    .execute();
  return [...open, ...handled];
}

export const hasReport = async (db: Db, id: string): Promise<boolean> =>
  (await db.selectFrom('personReports').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;

export async function hasReportWithoutIds(db: Db): Promise<boolean> {
  const found = await db
    .selectFrom('personReports')
    .innerJoin('participants', 'participants.email', 'reportedEmail')
    .leftJoin('users', 'users.email', 'reportedEmail')
    .select('personReports.id')
    .where('users.id', 'is', null)
    .where('deskId', 'is', null)
    .executeTakeFirst();
  return found !== undefined;
}

/** Closes or reopens those reports whose outcome is `from`, and gives the addresses that they are about. */
export async function changeOutcomes(
  tx: Tx,
  ids: string[],
  readerEmail: string,
  from: ReportOutcome | null,
  to: Pick<Report, 'outcome' | 'handledAt'>,
): Promise<string[]> {
  const changed = await tx
    .updateTable('personReports')
    .set(to)
    .where('id', 'in', ids)
    .where('outcome', from ? '=' : 'is', from)
    .where('reportedEmail', '!=', readerEmail)
    .returning('reportedEmail')
    .execute();
  return [...new Set(changed.map(({ reportedEmail }) => reportedEmail))];
}

export const selectOutcomes = (
  db: Db,
  ids: string[],
  readerEmail: string,
): Promise<Pick<Report, 'outcome'>[]> =>
  db
    .selectFrom('personReports')
    .select('outcome')
    .where('id', 'in', ids)
    .where('reportedEmail', '!=', readerEmail)
    .execute();

const NO_PROFILE = { reportedName: STAND_IN_NAMES.deleted, profileText: '', quote: null };

/**
 * Takes a leaving person's words and profile out of handled reports. The reports stay, so that a warning is
 * still on record when its subject returns. Open reports stay whole until an organiser has read them.
 */
export async function clearHandledReports(tx: Tx, userId: string): Promise<void> {
  const handled = tx.updateTable('personReports').where('outcome', 'is not', null);
  await handled.set({ note: null }).where('reporterId', '=', userId).execute();
  await handled
    .set(NO_PROFILE)
    .where('reportedEmail', 'in', tx.selectFrom('users').select('email').where('id', '=', userId))
    .execute();
}

/** Does the same for reports that were handled after their reporter or subject had deleted their account. */
export async function clearReportsOfDeleted(tx: Tx, ids: string[]): Promise<void> {
  const handled = tx.updateTable('personReports').where('id', 'in', ids).where('outcome', 'is not', null);
  await handled.set({ note: null }).where('reporterId', 'is', null).execute();
  await handled
    .set(NO_PROFILE)
    .where(({ exists, not, or, selectFrom }) =>
      or([
        not(exists(selectFrom('users').select('users.id').whereRef('users.email', '=', 'reportedEmail'))),
        exists(
          selectFrom('deletedAccounts')
            .select('deletedAccounts.id')
            .whereRef('deletedAccounts.email', '=', 'reportedEmail')
            .whereRef('deletedAt', '>=', 'personReports.createdAt'),
        ),
      ]),
    )
    .execute();
}
