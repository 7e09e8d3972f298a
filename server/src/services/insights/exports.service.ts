import { Readable } from 'node:stream';
import type { ExportName } from '@core/types/api/insights';
import { wallTime } from '@core/utils/forum-time';
import { percentages } from '@core/utils/percentages';
import type { Context } from '../../lib/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { writeCsv, type Cell } from '../../utils/write-csv';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import * as queries from './exports.queries';

/** As Excel reads a time, in the forum's zone. */
function cellTime(at: number | null, zone: string): string | null {
  if (at === null) return null;
  const { date, time } = wallTime(at, zone);
  return `${date} ${time}`;
}

const TABLES: Record<ExportName, (db: Db, zone: string) => Promise<Cell[][]>> = {
  participants: async (db, zone) => [
    ['Email', 'Role', 'Name', 'Job title', 'Organisation', `First sign-in (${zone})`, 'Suspended'],
    ...(await queries.selectParticipantLines(db)).map(
      ({ email, role, name, title, organisation, signedInAt, suspendedAt }) => [
        email,
        role,
        name,
        title,
        organisation,
        cellTime(signedInAt, zone),
        suspendedAt === null ? 'no' : 'yes',
      ],
    ),
  ],

  async polls(db, zone) {
    const votes = await queries.countVotesByOption(db);
    const rows = (await queries.selectPollLines(db)).flatMap(
      ({ id: pollId, session, start, question, state, ...poll }) => {
        const options = JSON.parse(poll.options) as { id: string; text: string }[];
        const counts = Object.fromEntries(options.map(({ id }) => [id, votes.get(`${pollId} ${id}`) ?? 0]));
        const shares = percentages(counts);
        return options.map(({ id, text }) => [
          session,
          cellTime(start, zone),
          question,
          state,
          text,
          counts[id] ?? 0,
          shares[id] ?? 0,
        ]);
      },
    );
    return [['Session', `Start (${zone})`, 'Poll', 'State', 'Option', 'Votes', 'Percent'], ...rows];
  },

  // The file may be passed to speakers, so it names no anonymous author.
  questions: async (db, zone) => [
    ['Session', `Start (${zone})`, 'Question', 'Author', 'State', 'Upvotes', `Asked (${zone})`],
    ...(await queries.selectQuestionLines(db)).map(
      ({ session, start, text, author, anonymous, state, upvotes, createdAt }) => [
        session,
        cellTime(start, zone),
        text,
        anonymous ? 'Anonymous' : author,
        state,
        upvotes,
        cellTime(createdAt, zone),
      ],
    ),
  ],

  ratings: async (db, zone) => [
    ['Session', `Start (${zone})`, 'Stars', 'Comment'],
    ...(await queries.selectRatingLines(db)).map(({ session, start, stars, comment }) => [
      session,
      cellTime(start, zone),
      stars,
      comment,
    ]),
  ],
};

export async function exportTable(
  ctx: Context,
  actor: Actor,
  name: ExportName,
  delimiter: string,
): Promise<FileAnswer> {
  const rows = await TABLES[name](ctx.db, (await getForum(ctx)).timezone);
  await ctx.write((tx) => recordAction(ctx, tx, actor, 'export.downloaded', `Exported the ${name} as CSV.`));
  return { content: Readable.from(writeCsv(rows, delimiter)), fileName: `${name}.csv` };
}
