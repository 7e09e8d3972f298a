/** Decides where the server may fetch from. `guards/fetch-address` makes one. */
export interface FetchRule {
  /** Throws a refusal for an address that may not be fetched. It is asked again for each redirect. */
  requireUrl(url: URL): void;
  /** Whether to connect to an IP address that the host of `url` resolved to. */
  mayConnect(url: URL, address: string): boolean;
}

export interface FetchOptions {
  rule: FetchRule;
  /** Counted after decompression. */
  maxBytes: number;
  /** For the whole fetch, with its redirects and body. */
  timeoutMs: number;
  headers?: Record<string, string>;
  /** The `Authorization` header. It is sent to the first address's origin only. */
  authorization?: string;
  signal?: AbortSignal;
}

export interface Fetched {
  bytes: Buffer;
  headers: Record<string, string | string[] | undefined>;
  /** The address that answered, after redirects. */
  url: URL;
}
