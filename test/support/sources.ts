// Stand-ins for pretix and Eventbrite, written from their API documentation.
import type { IncomingMessage, ServerResponse } from 'node:http';
import type { OnCancel } from '@core/types/api/sources';
import type { TestForum } from './forum';
import { type Reply, replyWith, StandIn } from './stand-in';

export const SHOP_TOKEN = 'shop-token-4f9c2e71b8a6';
const PAGE = 50;

export interface Sale {
  id: number;
  email: string;
  name: string | null;
  type: 'Standard' | 'VIP';
  state: 'paid' | 'unpaid' | 'cancelled';
  changedAt: number;
  /** Replaces fields of pretix's order. */
  order?: object;
}

export abstract class Shop extends StandIn {
  abstract readonly kind: 'pretix' | 'eventbrite';
  abstract readonly path: string;
  readonly sales: Sale[] = [];
  /** The shop's own clock, which moves an hour with each change and each answer. */
  private now = Date.UTC(2027, 0, 1);

  override reply: Reply = (response, request, url) =>
    this.answer(request, url)(response as ServerResponse, request, url);

  protected abstract answer(request: IncomingMessage, url: URL): Reply;

  sell(email: string, details: Partial<Sale> = {}): Sale {
    const sale: Sale = {
      id: this.sales.length + 1,
      email,
      name: null,
      type: 'Standard',
      state: 'paid',
      changedAt: 0,
    };
    this.sales.push(sale);
    return this.change(sale, details);
  }

  change(sale: Sale, details: Partial<Sale>): Sale {
    return Object.assign(sale, details, { changedAt: this.tick().getTime() });
  }

  protected tick(): Date {
    return new Date((this.now += 3_600_000));
  }

  protected page(since: string | null, number: number) {
    const sales = this.sales.filter(({ changedAt }) => !since || changedAt >= Date.parse(since));
    const shown = sales.slice((number - 1) * PAGE, number * PAGE);
    return { shown, count: sales.length, hasMore: sales.length > number * PAGE };
  }
}

const ITEMS = [
  { id: 1, name: { en: 'Standard', de: 'Normal' }, admission: true, variations: [] },
  { id: 2, name: { en: 'VIP' }, admission: true, variations: [] },
  { id: 3, name: { en: 'T-shirt' }, admission: false, variations: [] },
  { id: 4, name: { en: 'Dinner' }, admission: false, variations: [{ id: 7, value: { en: 'Vegan' } }] },
];

export const pretixPosition = (id: number, details: object) => ({
  ...{ id, item: 1, variation: null, addon_to: null, secret: `code-${id}`, canceled: false, blocked: null },
  ...{ attendee_email: null, attendee_name: null, company: null, ...details },
});

export class Pretix extends Shop {
  readonly kind = 'pretix';
  readonly path = '/api/v1/organizers/river/events/forum27/';

  protected answer({ headers }: IncomingMessage, url: URL): Reply {
    if (headers.authorization !== `Token ${SHOP_TOKEN}`) return replyWith({ detail: 'Invalid token.' }, 401);
    if (url.pathname === `${this.path}items/`)
      return replyWith({ count: ITEMS.length, next: null, previous: null, results: ITEMS });
    if (url.pathname !== `${this.path}orders/`) return replyWith({ detail: 'No permission.' }, 403);
    const number = Number(url.searchParams.get('page') ?? 1);
    const { shown, count, hasMore } = this.page(url.searchParams.get('modified_since'), number);
    const next = new URL(url);
    next.searchParams.set('page', String(number + 1));
    const results = shown.map(({ id, email, name, type, state, order }) => ({
      ...{ code: `O${id}`, status: { paid: 'p', unpaid: 'n', cancelled: 'c' }[state], secret: `order-${id}` },
      ...{
        email: 'office@example.org',
        valid_if_pending: false,
        require_approval: false,
        invoice_address: null,
      },
      positions: [
        pretixPosition(id, { item: type === 'VIP' ? 2 : 1, attendee_email: email, attendee_name: name }),
      ],
      ...order,
    }));
    const generated = { 'x-page-generated': this.tick().toISOString() };
    return replyWith({ count, next: hasMore ? next.href : null, previous: null, results }, 200, generated);
  }
}

export class Eventbrite extends Shop {
  readonly kind = 'eventbrite';
  readonly path = '/v3/events/12345/';

  protected answer({ headers }: IncomingMessage, { pathname, searchParams }: URL): Reply {
    const error = (status: number, error: string) => replyWith({ status_code: status, error }, status);
    if (headers.authorization !== `Bearer ${SHOP_TOKEN}`) return error(401, 'INVALID_AUTH');
    if (pathname !== `${this.path}attendees/`) return error(404, 'NOT_FOUND');
    const since = searchParams.get('changed_since');
    if (since && !/^[\d-]{10}T[\d:]{8}Z$/.test(since)) return error(400, 'ARGUMENTS_ERROR');
    const number = Number(atob(searchParams.get('continuation') ?? btoa('1')));
    const { shown, count, hasMore } = this.page(since, number);
    const attendees = shown.map(({ id, email, name, type, state }) => ({
      ...{ id: String(id), profile: { email, name }, ticket_class_name: type },
      ...{ cancelled: state === 'cancelled', refunded: state === 'cancelled' },
      status: { paid: 'Attending', unpaid: 'Unpaid', cancelled: 'Not Attending' }[state],
      barcodes: [{ barcode: `code-${id}`, status: state === 'cancelled' ? 'refunded' : 'unused' }],
    }));
    const more = hasMore && { continuation: btoa(String(number + 1)) };
    const pagination = { object_count: count, page_number: number, has_more_items: hasMore, ...more };
    return replyWith({ pagination, attendees }, 200, { date: this.tick().toUTCString() });
  }
}

/** As if `FETCH_HOSTS` listed it, for a server that runs in this process. */
export function allowHost({ ctx: { settings } }: TestForum, host: string): void {
  if (!settings.fetchHosts.includes(host)) settings.fetchHosts.push(host);
}

export function linkShop(forum: TestForum, shop: Shop, onCancel?: OnCancel) {
  allowHost(forum, shop.host);
  const body = { kind: shop.kind, url: shop.url + shop.path, token: SHOP_TOKEN, onCancel };
  return forum.organiser.call('POST /sources', { body });
}

export function linkProgramme(forum: TestForum, site: StandIn, path = '/schedule.xml') {
  allowHost(forum, site.host);
  return forum.organiser.call('POST /sources', { body: { kind: 'programme', url: site.url + path } });
}

/** An address that answers and holds no programme, for tests that need any source: the forum's own. */
export function ownAddress(forum: TestForum): string {
  allowHost(forum, new URL(forum.url).host);
  return `${forum.url}/api/health`;
}

export const linkOwnAddress = ({ forum, host }: { forum: TestForum; host: TestForum['organiser'] }) =>
  host.call('POST /sources', { body: { kind: 'programme', url: ownAddress(forum) } });
