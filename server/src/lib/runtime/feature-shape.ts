import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { SignedIn } from '@core/types/api/account';
import type { Forum } from '@core/types/api/forum';
import type { CollectionName, Collections } from '@core/types/collections';
import type { ClientEventContract, Contract } from '@core/types/contract';
import type { OutputOf, ParamsOf } from '@core/types/endpoint';
import type { Interval } from '@core/types/interval';
import type { ForumDates } from '@core/utils/time/free-slots';
import type { Actor } from '../../types/actor';
import type { Appointment } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { DueReminder } from '../../types/push';
import type { SampleForum } from '../../types/sample';
import type { FileAnswer, JsonAnswer } from '../http/answers';
import type { CookieJar } from '../http/cookie-jar';
import type { UserSocket } from '../realtime/realtime';

export interface Upload {
  name: string;
  bytes: Buffer;
}

/** A validated request whose caller has the declared access. */
export interface Call<Key extends keyof Contract> {
  actor: Contract[Key]['access'] extends 'public' | 'link' ? null : Actor;
  params: ParamsOf<Key>;
  query: OutputOf<Contract[Key], 'query'>;
  body: OutputOf<Contract[Key], 'body'>;
  file: Contract[Key] extends { upload: object } ? Upload : undefined;
  /** The client's address. A whole venue may share one. */
  ip: string;
  /** The access token as it was sent. */
  token: Contract[Key]['access'] extends 'public' | 'link' ? unknown : string;
  cookies: CookieJar;
}

type Answer<E> = E extends { response: z.ZodType }
  ? z.input<E['response']> | JsonAnswer
  : E extends { file: string }
    ? FileAnswer
    : unknown;

type Ack<E> = E extends { ack: z.ZodType } ? z.input<E['ack']> : void;
type MaybePromise<T> = T | Promise<T>;

export interface CollectionSource<Ctx, Row> {
  /** Names what this caller may see, where that differs. A device whose view changes starts afresh. */
  view?(ctx: Ctx, actor: Actor): MaybePromise<string>;
  /** The rows with these ids, or with `null` all. An id that gives no row counts as removed. */
  load(ctx: Ctx, ids: string[] | null, view: string): Promise<Row[]>;
}

/** People whose profile, role, address or standing changed. Not all of them have signed in. */
export interface ChangedPeople {
  emails: string[];
  userIds: string[];
}

/** What one capability of the forum adds to the server. */
export interface FeatureOf<Ctx> {
  routes?: { [Key in keyof Contract]?: (ctx: Ctx, call: Call<Key>) => MaybePromise<Answer<Contract[Key]>> };
  socketEvents?: {
    [Name in keyof ClientEventContract]?: (
      ctx: Ctx,
      socket: UserSocket,
      payload: OutputOf<ClientEventContract[Name], 'payload'>,
    ) => MaybePromise<Ack<ClientEventContract[Name]>>;
  };
  collections?: { [Name in CollectionName]?: CollectionSource<Ctx, Collections[Name]> };
  /** Runs before the server listens: job runners, signals, timers, and routes outside `/api`. */
  start?(ctx: Ctx, http: FastifyInstance): MaybePromise<void>;
  /** Runs in the transaction that changed them. */
  onPeopleChanged?(ctx: Ctx, tx: Tx, people: ChangedPeople): Promise<void>;
  /** Runs when all of a person's tokens are ended, for any other secret that lets someone in as them. */
  onAccessRevoked?(tx: Tx, userId: string, ctx: Ctx): Promise<void>;
  /** Whether this person may do more here than a participant, such as moderate. Door volunteers cannot sign them in. */
  givesPowerTo?(db: Db, person: { email: string; userId: string | null }): Promise<boolean>;
  /** Signs in an address whose code this feature issued, and leaves any other alone. */
  signInByCode?(ctx: Ctx, email: string, code: string): Promise<SignedIn | undefined>;
  /** What starts after `from` and by `to`, for the reminders that the server sends to browsers. */
  dueReminders?(ctx: Ctx, span: { from: number; to: number }): Promise<DueReminder[]>;
  /** Those of `userIds` whom this feature lets `viewerId` see, though they are hidden from the directory. */
  acquaintances?(db: Db, viewerId: string, userIds: string[]): Promise<string[]>;
  /** Runs in the transaction of a new block, which holds both people's rows locked. */
  onBlocked?(ctx: Ctx, tx: Tx, blockerId: string, blockedId: string): Promise<void>;
  /** These people's appointments that overlap a span of time. */
  appointments?(db: Db, userIds: string[], within: Interval): Promise<Appointment[]>;
  /** The meetings and requests that the forum could not hold with these dates and this zone. */
  strandedBy?(
    db: Db,
    dates: ForumDates,
    now: number,
  ): Promise<{ id: string; start: number; accepted: boolean }[]>;
  /** Runs in the transaction that changes the forum's dates or zone. */
  onDatesChanged?(ctx: Ctx, tx: Tx, before: Forum, dates: ForumDates): Promise<void>;
  /** This feature's sections of "Download my data". */
  exportPerson?(ctx: Ctx, userId: string): Promise<Record<string, unknown>>;
  /** Runs before the user's row, and all that cascades from it, is deleted. */
  erasePerson?(ctx: Ctx, tx: Tx, userId: string): Promise<void>;
  /** Runs when all personal data is erased after the forum, before the users' rows go. */
  eraseEveryone?(ctx: Ctx, tx: Tx): Promise<void>;
  /** Adds to the sample forum, after the features listed before this one. */
  sample?(ctx: Ctx, sample: SampleForum): Promise<void>;
}
