import * as z from 'zod';
import { MINUTE } from '@core/types/limits/common';
import type { ShopChanges, ShopRequest, ShopTicket } from '../../types/sources';
import { readShopPages } from './shop-page';

/** Changes are asked for from a little before the last answer, in case one was saved while that was being made. */
const OVERLAP = 2 * MINUTE;
const NOT_ATTENDING = /^(not.attending|deleted|transferred|refunded|cancelled)$/i;

const text = z.string().nullish();

const attendee = z.object({
  id: z.string(),
  status: text,
  cancelled: z.boolean().nullish(),
  refunded: z.boolean().nullish(),
  ticket_class_name: text,
  profile: z.object({ email: text, name: text, company: text, job_title: text }).nullish(),
  barcodes: z.array(z.object({ barcode: text, status: text })).nullish(),
});
type Attendee = z.infer<typeof attendee>;

const page = z.object({
  pagination: z.object({ has_more_items: z.boolean(), continuation: text }),
  attendees: z.array(attendee),
});

function stateOf({ cancelled, refunded, status }: Attendee): ShopTicket['state'] {
  if (cancelled || refunded || NOT_ATTENDING.test(status ?? '')) return 'cancelled';
  return /^unpaid$/i.test(status ?? '') ? 'unpaid' : 'valid';
}

const ticketOf = (guest: Attendee): ShopTicket => ({
  id: guest.id,
  state: stateOf(guest),
  email: guest.profile?.email ?? null,
  name: guest.profile?.name ?? null,
  organisation: guest.profile?.company ?? null,
  title: guest.profile?.job_title ?? null,
  type: guest.ticket_class_name ?? null,
  code: guest.barcodes?.find(({ status }) => status !== 'refunded')?.barcode ?? null,
});

/** By Eventbrite's clock, and in its form of a time, which has no fraction of a second. */
function cursorFrom(date: string | string[] | undefined): string | null {
  const answeredAt = Date.parse(String(date));
  return Number.isNaN(answeredAt) ? null : new Date(answeredAt - OVERLAP).toISOString().replace('.000', '');
}

/** The attendees who changed since the last call. */
export async function readEventbrite(request: ShopRequest): Promise<ShopChanges> {
  const filter: Record<string, string> = request.since ? { changed_since: request.since } : {};
  const { pages, headers } = await readShopPages(request, {
    first: new URL(`attendees/?${new URLSearchParams(filter)}`, request.url),
    authorization: `Bearer ${request.token}`,
    shape: page,
    nextQuery: ({ pagination: { has_more_items: hasMore, continuation } }) =>
      hasMore ? String(new URLSearchParams({ ...filter, continuation: continuation ?? '' })) : null,
  });
  return {
    tickets: pages.flatMap(({ attendees }) => attendees.map(ticketOf)),
    cursor: cursorFrom(headers['date']),
  };
}
