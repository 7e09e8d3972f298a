import type { FastifyInstance } from 'fastify';
import type * as z from 'zod';
import type { CollectionName, Collections } from '@core/types/collections';
import type { ClientEventContract, Contract } from '@core/types/contract';
import type { OutputOf, ParamsOf } from '@core/types/endpoint';
import type { Actor } from '../../types/actor';
import type { SampleForum } from '../../types/sample';
import type { FileAnswer, JsonAnswer } from '../http/answers';
import type { CookieJar } from '../http/cookie-jar';
import type { UserSocket } from '../realtime/realtime';
import type { Extension } from './extension-point';
import type { Viewer } from '@core/types/visibility';
import type { RestrictedRow } from '../../types/visibility';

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
  /** The BCP 47 tag chosen from `Accept-Language`. Word an answer with `wordingFor(locale, zone)`. */
  locale: string;
  /** The same, but undefined where the header names no language that is offered. */
  askedLocale: string | undefined;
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
  /** Rows that `load` leaves out, since only some people get them. A device whose viewer changes starts afresh. */
  restricted?: {
    viewer(ctx: Ctx, actor: Actor): Promise<Viewer>;
    load(ctx: Ctx, ids: string[] | null, view: string): Promise<RestrictedRow<Row>[]>;
  };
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
  /** Handlers for the extension points of earlier features. */
  extensions?: Extension[];
  /** Adds to the sample forum, after the features listed before this one. */
  sample?(ctx: Ctx, sample: SampleForum): Promise<void>;
}
