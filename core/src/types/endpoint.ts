import type * as z from 'zod';

/**
 * Who may call an endpoint or emit a socket event.
 *
 * - `public`: anyone.
 * - `link`: the holder of a secret that the request carries; the service checks it.
 * - `user`: anyone signed in.
 * - `owner`: signed in; the service checks that the object is the caller's.
 * - `moderator`: signed in; the service checks that the caller moderates the session.
 * - `desk`: organisers and door volunteers.
 * - `organiser`: organisers.
 */
export type Access = 'public' | 'link' | 'user' | 'owner' | 'moderator' | 'desk' | 'organiser';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  summary: string;
  access: Access;
  /** A read whose work grows with the forum. It counts as several towards the caller's limit. */
  costly?: true;
  /** An API key may call it, as well as those whom `access` lets in. */
  takesApiKey?: true;
  query?: z.ZodType;
  /** The JSON body. With `upload`, the JSON in the multipart field `options`, which may be left out. */
  body?: z.ZodType;
  /** Takes one file in the multipart field `file`. */
  upload?: { maxBytes: number };
  /** The JSON answer. With neither this nor `file`, the answer has no body. */
  response?: z.ZodType;
  /** The media type of an answer that is a file. */
  file?: string;
  /** By default 200, or 204 with no body. */
  status?: 201 | 202;
}

/** Endpoints by method and path under `/api`, such as `PUT /polls/:id/vote`. */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;

/** An event that clients emit. Its acknowledgement is `{ok: true, ...}` or an `ErrorBody`. */
export interface ClientEvent {
  summary: string;
  access: Access;
  payload: z.ZodType;
  ack?: z.ZodType;
}

export type ClientEvents = Record<string, ClientEvent>;

type ParamNames<Key> = Key extends `${string}/:${infer Name}/${infer Rest}`
  ? Name | ParamNames<`/${Rest}`>
  : Key extends `${string}/:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Key> = Record<ParamNames<Key>, string>;

/** What a caller sends for one part of a declaration. */
export type InputOf<E, Part extends string> =
  E extends Record<Part, z.ZodType> ? z.input<E[Part]> : undefined;

/** The same part once it is validated. */
export type OutputOf<E, Part extends string> =
  E extends Record<Part, z.ZodType> ? z.output<E[Part]> : undefined;
