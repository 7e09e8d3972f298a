import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ExportName } from '@core/types/api/insights';
import { wallTime } from '@core/utils/time/forum-time';
import { percentages } from '@core/utils/live/percentages';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { writeCsv, type Cell } from '../../utils/tables/write-csv';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import * as queries from './exports.queries';

/** As Excel reads a time, in the forum's zone. */
function cellTime(at: number | null, zone: string): string | null {
  if (at === null) return null;
  const { date, time } = wallTime(at, zone);
  return `${date} ${time}`;
}

interface Table {
  head: string[];
  /** Each is made when it is asked for. */
  pieces: Iterable<Cell[][]>;
}

function* inPieces<Line>(lines: Line[], toRow: (line: Line) => Cell[]): Generator<Cell[][]> {
  for (const chunk of chunks(lines)) yield chunk.map(toRow);
}

const TABLES: Record<ExportName, (db: Db, zone: string) => Promise<Table>> = {
  participants: async (db, zone) => ({
    head: ['Email', 'Role', 'Name', 'Job title', 'Organisation', `First sign-in (${zone})`, 'Suspended'],
    pieces: inPieces(await queries.selectParticipantLines(db), (line) => [
      line.email,
      line.role,
      line.name,
      line.title,
      line.organisation,
      cellTime(line.signedInAt, zone),
      line.suspendedAt === null ? 'no' : 'yes',
    ]),
  }),

  async polls(db, zone) {
    const votes = await queries.countVotesByOption(db);
    const lines = (await queries.selectPollLines(db)).flatMap((poll) => {
      const options = JSON.parse(poll.options) as { id: string; text: string }[];
      const counts = Object.fromEntries(options.map(({ id }) => [id, votes.get(`${poll.id} ${id}`) ?? 0]));
      const shares = percentages(counts);
      return options.map(({ id, text }) => ({ poll, text, count: counts[id] ?? 0, share: shares[id] ?? 0 }));
    });
    return {
      head: ['Session', `Start (${zone})`, 'Poll', 'State', 'Option', 'Votes', 'Percent'],
      pieces: inPieces(lines, ({ poll, text, count, share }) => [
        poll.session,
        cellTime(poll.start, zone),
        poll.question,
        poll.state,
        text,
        count,
        share,
      ]),
    };
  },

  // The file may be passed to speakers, so it names no anonymous author.
  questions: async (db, zone) => ({
    head: ['Session', `Start (${zone})`, 'Question', 'Author', 'State', 'Upvotes', `Asked (${zone})`],
    pieces: inPieces(await queries.selectQuestionLines(db), (line) => [
      line.session,
      cellTime(line.start, zone),
      line.text,
      line.anonymous ? 'Anonymous' : line.author,
      line.state,
      line.upvotes,
      cellTime(line.createdAt, zone),
    ]),
  }),

  ratings: async (db, zone) => ({
    head: ['Session', `Start (${zone})`, 'Stars', 'Comment'],
    pieces: inPieces(await queries.selectRatingLines(db), ({ session, start, stars, comment }) => [
      session,
      cellTime(start, zone),
      stars,
      comment,
    ]),
  }),
};

/** A fast client never makes a stream wait, so other requests are let in between the pieces. */
async function* takingTurns(texts: Iterable<string>): AsyncGenerator<string> {
  for (const text of texts) yield await setImmediate(text);
}

export async function exportTable(
  ctx: Context,
  actor: Actor,
  name: ExportName,
  delimiter: string,
): Promise<FileAnswer> {
  const { head, pieces } = await TABLES[name](ctx.store.scans, (await getForum(ctx)).timezone);
  await ctx.write((tx) => recordAction(ctx, tx, actor, 'export.downloaded', `Exported the ${name} as CSV.`));
  return { content: Readable.from(takingTurns(writeCsv(head, pieces, delimiter))), fileName: `${name}.csv` };
}
