import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { ExportName } from '@core/types/api/insights';
import { wallTime } from '@core/utils/time/forum-time';
import { percentages } from '@core/utils/live/percentages';
import type { Wording } from '@core/utils/i18n/wording';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { writeCsv, type Cell } from '../../utils/tables/write-csv';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { firstScans } from './attendance.service';
import * as queries from './exports.queries';
import { wordingFor } from '../../utils/i18n/wording-for';

/** As Excel reads a time, in the forum's zone. */
function cellTime(at: number | null, zone: string): string | null {
  if (at === null) return null;
  const { date, time } = wallTime(at, zone);
  return `${date} ${time}`;
}

interface Table {
  head: string[];
  /** Batches of rows, each built only when the stream needs it. */
  pieces: Iterable<Cell[][]>;
}

function* inPieces<Line>(lines: Line[], toRow: (line: Line) => Cell[]): Generator<Cell[][]> {
  for (const chunk of chunks(lines)) yield chunk.map(toRow);
}

const TABLES: Record<ExportName, (db: Db, wording: Wording) => Promise<Table>> = {
  participants: async (db, { t, zone }) => ({
    head: [
      t('csv.email'),
      t('csv.role'),
      t('csv.name'),
      t('csv.jobTitle'),
      t('csv.organisation'),
      t('csv.firstSignIn', { zone }),
      t('csv.suspended'),
    ],
    pieces: inPieces(await queries.selectParticipantLines(db), (line) => [
      line.email,
      t('log.role', { role: line.role }),
      line.name,
      line.title,
      line.organisation,
      cellTime(line.signedInAt, zone),
      line.suspendedAt === null ? t('csv.no') : t('csv.yes'),
    ]),
  }),

  async polls(db, { t, zone }) {
    const votes = await queries.countVotesByOption(db);
    const lines = (await queries.selectPollLines(db)).flatMap((poll) => {
      const options = JSON.parse(poll.options) as { id: string; text: string }[];
      const counts = Object.fromEntries(options.map(({ id }) => [id, votes.get(`${poll.id} ${id}`) ?? 0]));
      const shares = percentages(counts);
      return options.map(({ id, text }) => ({ poll, text, count: counts[id] ?? 0, share: shares[id] ?? 0 }));
    });
    return {
      head: [
        t('csv.session'),
        t('csv.start', { zone }),
        t('csv.poll'),
        t('csv.state'),
        t('csv.option'),
        t('csv.votes'),
        t('csv.percent'),
      ],
      pieces: inPieces(lines, ({ poll, text, count, share }) => [
        poll.session,
        cellTime(poll.start, zone),
        poll.question,
        t('csv.pollState', { state: poll.state }),
        text,
        count,
        share,
      ]),
    };
  },

  // The file may be passed to speakers, so it names no anonymous author.
  questions: async (db, { t, zone }) => ({
    head: [
      t('csv.session'),
      t('csv.start', { zone }),
      t('csv.question'),
      t('csv.author'),
      t('csv.state'),
      t('csv.upvotes'),
      t('csv.asked', { zone }),
    ],
    pieces: inPieces(await queries.selectQuestionLines(db), (line) => [
      line.session,
      cellTime(line.start, zone),
      line.text,
      line.anonymous ? t('csv.anonymous') : line.author,
      t('csv.questionState', { state: line.state }),
      line.upvotes,
      cellTime(line.createdAt, zone),
    ]),
  }),

  attendance: async (db, { t, zone }) => ({
    head: [
      t('csv.email'),
      t('csv.name'),
      t('csv.organisation'),
      t('csv.session'),
      t('csv.start', { zone }),
      t('doorServer.room'),
      t('doorServer.scanned', { zone }),
      t('doorServer.note'),
    ],
    pieces: inPieces(await firstScans(db, zone), ({ objection, ...line }) => [
      line.email,
      line.name,
      line.organisation,
      line.session ?? t('doorServer.entrance'),
      cellTime(line.start, zone),
      line.room,
      cellTime(line.at, zone),
      objection &&
        t('doorServer.objection', { reason: objection === 'not-invited' ? 'uninvited' : objection }),
    ]),
  }),

  ratings: async (db, { t, zone }) => ({
    head: [t('csv.session'), t('csv.start', { zone }), t('csv.stars'), t('csv.comment')],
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
  locale: string,
): Promise<FileAnswer> {
  const { head, pieces } = await TABLES[name](
    ctx.store.scans,
    wordingFor(locale, (await getForum(ctx)).timezone),
  );
  await ctx.write((tx) =>
    recordAction(ctx, tx, actor, 'export.downloaded', phrase('log.exported', { table: name })),
  );
  return { content: Readable.from(takingTurns(writeCsv(head, pieces, delimiter))), fileName: `${name}.csv` };
}
