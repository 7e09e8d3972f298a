import { setTimeout as pause } from 'node:timers/promises';
import type * as z from 'zod';
import { Refusal } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase } from '@core/types/messages/phrase';
import type { Fetched, FetchOptions } from '../../types/fetching';
import type { ShopRequest } from '../../types/sources';
import { safeFetch } from '../fetching/safe-fetch';

const TRIES = 3;
/** The longest `Retry-After`, in seconds, that is waited out. A list that is partly read is worth a longer wait. */
const PATIENCE = { firstPage: 3, laterPage: 60 };

export interface ShopList<Page> {
  first: URL;
  authorization: string;
  shape: z.ZodType<Page>;
  /** The query of the page after this one. */
  nextQuery(page: Page): string | null;
}

async function fetchPatiently(url: URL, options: FetchOptions, patience: number): Promise<Fetched> {
  for (let tries = 1; ; tries++) {
    try {
      return await safeFetch(url, options);
    } catch (error) {
      const wait = error instanceof Refusal ? error.details.retryAfter : undefined;
      if (!wait || wait > patience || tries === TRIES) throw error;
      await pause(wait * SECOND, undefined, { signal: options.signal });
    }
  }
}

function parsed<Page>(bytes: Buffer, shape: z.ZodType<Page>): Page | undefined {
  try {
    return shape.parse(JSON.parse(bytes.toString()));
  } catch {
    return undefined;
  }
}

/** Every page of a list, and the headers of the first. Only the query changes, so the token reaches no other address. */
export async function readShopPages<Page>(
  { fetching }: ShopRequest,
  { first, authorization, shape, nextQuery }: ShopList<Page>,
): Promise<{ pages: Page[]; headers: Fetched['headers'] }> {
  const headers = { accept: 'application/json' };
  const options = { ...fetching, authorization, headers, maxBytes: SOURCE_LIMITS.shopPageBytes };
  const url = new URL(first);
  const asked = new Set<string>();
  const pages: Page[] = [];
  let firstHeaders: Fetched['headers'] | undefined;
  while (!asked.has(url.search) && pages.length < SOURCE_LIMITS.shopPages) {
    asked.add(url.search);
    const answer = await fetchPatiently(url, options, PATIENCE[pages.length ? 'laterPage' : 'firstPage']);
    firstHeaders ??= answer.headers;
    const page = parsed(answer.bytes, shape);
    if (!page) throw new Refusal(422, 'shop_unreadable', phrase('sourceRuns.notShop', { host: url.host }));
    pages.push(page);
    const query = nextQuery(page);
    if (query === null) return { pages, headers: firstHeaders };
    url.search = query;
  }
  throw new Refusal(422, 'shop_unreadable', phrase('sourceRuns.endless', { host: url.host }));
}
