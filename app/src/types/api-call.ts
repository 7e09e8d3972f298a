import type { Contract } from '@core/types/contract';
import type { InputOf, OutputOf, ParamsOf } from '@core/types/endpoint';

export type EndpointKey = keyof Contract;

export interface Transfer {
  signal?: AbortSignal;
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** The part of the upload that has been sent, from 0 to 1. */
  onProgress?: (sent: number) => void;
}

/** A part that may be left out when nothing in it is required. */
export type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : Record<never, never> extends Value
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type CallOptions<Key extends EndpointKey> = Transfer &
  Part<'params', ParamsOf<Key>> &
  Part<'query', InputOf<Contract[Key], 'query'>> &
  (Contract[Key] extends { upload: object }
    ? { file: Blob; body?: InputOf<Contract[Key], 'body'> }
    : Part<'body', InputOf<Contract[Key], 'body'>>);

export type CallArguments<Key extends EndpointKey> =
  Record<never, never> extends CallOptions<Key> ? [options?: CallOptions<Key>] : [options: CallOptions<Key>];

export type Answer<Key extends EndpointKey> = Contract[Key] extends { response: infer Schema }
  ? OutputOf<{ response: Schema }, 'response'>
  : undefined;

export interface UntypedOptions extends Transfer {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  file?: Blob;
}
