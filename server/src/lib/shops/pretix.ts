import * as z from 'zod';
import type { Fetched } from '../../types/fetching';
import type { ShopChanges, ShopRequest, ShopTicket } from '../../types/sources';
import { readShopPages } from './shop-page';

const text = z.string().nullish();
const flag = z.boolean().nullish();
const label = z.union([z.string(), z.record(z.string(), z.string().nullable())]);

const position = z.object({
  id: z.number(),
  item: z.number(),
  variation: z.number().nullish(),
  addon_to: z.number().nullish(),
  attendee_email: text,
  attendee_name: text,
  company: text,
  secret: text,
  canceled: flag,
  blocked: z.array(z.string()).nullish(),
});

const order = z.object({
  status: z.string(),
  email: text,
  valid_if_pending: flag,
  require_approval: flag,
  invoice_address: z.object({ name: text, company: text }).nullish(),
  positions: z.array(position),
});

const item = z.object({
  id: z.number(),
  name: label,
  admission: flag,
  variations: z.array(z.object({ id: z.number(), value: label })).nullish(),
});

type Order = z.infer<typeof order>;
type Position = z.infer<typeof position>;
type Item = z.infer<typeof item>;

async function readList<Row>(
  request: ShopRequest,
  path: string,
  row: z.ZodType<Row>,
): Promise<{ rows: Row[]; headers: Fetched['headers'] }> {
  const { pages, headers } = await readShopPages(request, {
    first: new URL(path, request.url),
    authorization: `Token ${request.token}`,
    shape: z.object({ next: z.url().nullable(), results: z.array(row) }),
    nextQuery: ({ next }) => next && new URL(next).search,
  });
  return { rows: pages.flatMap(({ results }) => results), headers };
}

const parentOf = (bought: Order, { addon_to: parentId }: Position): Position | undefined =>
  bought.positions.find(({ id }) => id === parentId);

/** An add-on ends with its ticket, although pretix blocks each position by itself. */
function stateOf(bought: Order, ticket: Position): ShopTicket['state'] {
  const isVoid = [ticket, parentOf(bought, ticket)].some((sold) => sold?.canceled || sold?.blocked?.length);
  if (bought.status === 'c' || isVoid) return 'cancelled';
  const isTrusted = bought.status === 'n' && bought.valid_if_pending && !bought.require_approval;
  return bought.status === 'p' || isTrusted ? 'valid' : 'unpaid';
}

function typeOf(product: Item | undefined, { variation }: Position, language: string): string | null {
  const labels = [product?.name, product?.variations?.find(({ id }) => id === variation)?.value];
  const names = labels.map((names = {}) =>
    typeof names === 'string' ? names : names[language] || names['en'] || Object.values(names).find(Boolean),
  );
  return names.filter(Boolean).join(' – ') || null;
}

/** A ticket without an address of its own is the buyer's, though it may bear the name of someone they bring along. */
function holderOf(bought: Order, ticket: Position): Pick<ShopTicket, 'email' | 'name' | 'organisation'> {
  const parent = parentOf(bought, ticket);
  const {
    attendee_email: email,
    attendee_name: name,
    company,
  } = (!ticket.attendee_email && parent) || ticket;
  if (email) return { email, name: name ?? null, organisation: company ?? null };
  const buyer = bought.invoice_address;
  const isAlone = bought.positions.filter((other) => !other.addon_to && !other.canceled).length === 1;
  return {
    email: bought.email ?? null,
    name: (isAlone ? name || buyer?.name : buyer?.name || name) ?? null,
    organisation: (company || buyer?.company) ?? null,
  };
}

/** The tickets of the orders that changed since the last call. */
export async function readPretix(request: ShopRequest): Promise<ShopChanges> {
  const query = new URLSearchParams({ testmode: 'false', include_canceled_positions: 'true' });
  if (request.since) query.set('modified_since', request.since);
  const { rows: orders, headers } = await readList(request, `orders/?${query}`, order);
  const items = orders.length ? (await readList(request, 'items/', item)).rows : [];
  const products = new Map(items.map((product) => [product.id, product]));
  // Merchandise admits nobody. A shop that marks no product as an admission is taken to sell only tickets.
  const marksAdmission = items.some(({ admission }) => admission);
  const admits = (sold: Position): boolean => !marksAdmission || products.get(sold.item)?.admission !== false;
  const ticketsIn = (bought: Order): Position[] =>
    bought.positions.filter((sold) => admits(sold) || admits(parentOf(bought, sold) ?? sold));

  const tickets = orders.flatMap((bought) =>
    ticketsIn(bought).map((ticket) => ({
      id: String(ticket.id),
      state: stateOf(bought, ticket),
      ...holderOf(bought, ticket),
      title: null,
      type: typeOf(products.get(ticket.item), ticket, request.language),
      code: ticket.secret ?? null,
    })),
  );
  return { tickets, cursor: headers['x-page-generated']?.toString() ?? null };
}
