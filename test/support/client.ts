import { io, type Socket } from 'socket.io-client';
import type { Contract } from '@core/types/contract';
import type { InputOf, OutputOf, ParamsOf } from '@core/types/endpoint';

/** Any request, also one that the contract does not allow. */
export interface Input {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean>;
  body?: unknown;
  /** Sent as multipart, with `body` as its `options`. */
  file?: { name: string; content: string | Uint8Array };
  headers?: Record<string, string>;
}

/** A request that the contract allows. */
export interface ValidInput<Key extends keyof Contract> extends Pick<Input, 'file' | 'headers'> {
  params?: ParamsOf<Key>;
  query?: InputOf<Contract[Key], 'query'>;
  body?: InputOf<Contract[Key], 'body'>;
}

/** A file is a Buffer, or parsed if it is JSON. */
export type Answer<Key extends keyof Contract> = Contract[Key] extends { file: string }
  ? any
  : OutputOf<Contract[Key], 'response'>;

export interface Outcome {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else a Buffer. */
  body: any;
}

export type TestSocket = Socket & {
  /** Every event so far, as `[name, payload]`. */
  received: [string, any][];
  /** The payloads of one event so far; wait with `expect.poll`. */
  events(name: string): any[];
};

function encodeBody({ body, file }: Input) {
  if (!file) return body === undefined ? {} : { body: JSON.stringify(body), type: 'application/json' };
  const form = new FormData();
  if (body !== undefined) form.set('options', JSON.stringify(body));
  form.set('file', new Blob([file.content as BlobPart]), file.name);
  return { body: form };
}

/** Speaks HTTP and Socket.IO to one server, as one person or as nobody. */
export class Client {
  /** Every JSON answer so far, for privacy tests. */
  readonly answers: unknown[] = [];
  private readonly sockets: Socket[] = [];

  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  async try(key: keyof Contract, input: Input = {}): Promise<Outcome> {
    const [method, template] = key.split(' ') as [string, string];
    const path = template.replace(/:(\w+)/g, (_, name) => encodeURIComponent(input.params![name]!));
    const query = input.query ? `?${new URLSearchParams(input.query as Record<string, string>)}` : '';
    const { body, type } = encodeBody(input) as { body?: BodyInit; type?: string };
    const response = await fetch(`${this.url}/api${path}${query}`, {
      method,
      body,
      headers: {
        ...(type && { 'content-type': type }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...input.headers,
      },
    });
    const { status, headers } = response;
    if (!headers.get('content-type')?.includes('json')) {
      return { status, headers, body: Buffer.from(await response.arrayBuffer()) };
    }
    const json = await response.json();
    this.answers.push(json);
    return { status, headers, body: json };
  }

  /** The answer's body; throws on a refusal. */
  async call<Key extends keyof Contract>(key: Key, input?: ValidInput<Key>): Promise<Answer<Key>> {
    const { status, body } = await this.try(key, input as Input);
    if (status >= 400) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** `[status, error code]`, to compare with a refusal. */
  async refusal(key: keyof Contract, input?: Input): Promise<[number, string | undefined]> {
    const { status, body } = await this.try(key, input);
    return [status, body.error];
  }

  connect({
    namespace = '',
    ...options
  }: Parameters<typeof io>[1] & { namespace?: string } = {}): Promise<TestSocket> {
    const auth = { token: this.token };
    const socket = io(this.url + namespace, {
      auth,
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      ...options,
    });
    const received: [string, any][] = [];
    const events = (name: string) =>
      received.filter(([event]) => event === name).map(([, payload]) => payload);
    socket.onAny((name, payload) => received.push([name, payload]));
    this.sockets.push(socket);
    return new Promise((resolve, reject) => {
      socket
        .once('connect', () => resolve(Object.assign(socket, { received, events })))
        .once('connect_error', reject);
    });
  }

  disconnect() {
    for (const socket of this.sockets.splice(0)) socket.disconnect();
  }
}
