import type { Person } from './forum';

export async function connect(one: Person, other: Person) {
  const { id } = await one.call('POST /connections', { body: { toUserId: other.id } });
  await other.call('POST /connections/:id/accept', { params: { id } });
  return { id };
}

export const write = (from: Person, to: { id: string }, text: string, clientId?: string) =>
  from.call('POST /direct-messages', { body: { toUserId: to.id, text, clientId } });

/** The latest page, oldest first. */
export async function textsBetween(me: Person, other: { id: string }) {
  const { items } = await me.call('GET /direct-messages', { query: { withUserId: other.id } });
  return items.map(({ text }) => text).reverse();
}
