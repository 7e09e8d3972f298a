import { describe, expect, it, onTestFinished } from 'vitest';
import type { OnCancel } from '@core/types/api/sources';
import { MINUTE } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import {
  Eventbrite,
  linkShop,
  Pretix,
  pretixPosition,
  type Shop,
  SHOP_TOKEN,
} from '../../../../test/support/sources';
import { replyWith } from '../../../../test/support/stand-in';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';
import { ticketDigest } from '../registration/ticket-codes.service';

const [ADA, BEN] = ['ada@example.org', 'ben@example.org'];

async function linked(shop: Shop, onCancel?: OnCancel) {
  const forum = await ownForum();
  await shop.start();
  onTestFinished(() => shop.stop());
  const { organiser, ctx } = forum;
  const params = { id: (await linkShop(forum, shop, onCancel)).id };
  return {
    ...{ forum, organiser, shop, params },
    sync: () => organiser.call('POST /sources/:id/sync', { params }),
    emails: async () => (await organiser.call('GET /participants')).map(({ email }) => email),
    cancelled: () => organiser.call('GET /sources/:id/cancelled', { params }),
    async signIn(email: string) {
      const { body, status } = await forum.nobody.try('POST /auth/link', { body: { email } });
      return status < 300 ? 'ok' : body.error;
    },
    async groupsOf(email: string) {
      const rows = await ctx.db
        .selectFrom('groupMembers')
        .innerJoin('groups', 'groups.id', 'groupId')
        .innerJoin('participants', 'participants.registrationId', 'groupMembers.registrationId')
        .select('groups.name')
        .where('email', '=', email)
        .execute();
      return rows.map(({ name }) => name).sort();
    },
    async holderOf(code: string) {
      const row = ctx.db.selectFrom('ticketCodes').select('email').where('digest', '=', ticketDigest(code));
      return (await row.executeTakeFirst())?.email;
    },
  };
}

describe.each([Pretix, Eventbrite])('$name', (Kind) => {
  it('reads every page, then only changes, and follows upgrades, transfers and cancellations', async () => {
    const { organiser, shop, params, sync, emails, cancelled, groupsOf, holderOf } = await linked(new Kind());
    const ada = shop.sell(' Ada@Example.org', { name: 'Ada Ek' });
    const ben = shop.sell(BEN);
    const spare = shop.sell(BEN);
    shop.sell('unpaid@example.org', { state: 'unpaid' });
    shop.sell('refunded@example.org', { state: 'cancelled' });
    shop.sell('Info Requested');
    const guests = Array.from({ length: 110 }, (_, index) => shop.sell(`guest${index}@example.org`));
    expect((await sync()).runs[0].text).toMatch(
      /^112 people added, 113 tickets new or changed,? and 1 ticket skipped/,
    );
    expect(await emails()).toHaveLength(113);
    expect([await groupsOf(ADA), await holderOf('code-1')]).toEqual([['Standard'], ADA]);

    const requests = shop.requests.length;
    expect((await sync()).runs).toHaveLength(1);
    expect(shop.requests).toHaveLength(requests + 1);

    shop.change(ada, { type: 'VIP' });
    shop.change(spare, { state: 'cancelled' });
    shop.change(guests[0], { email: 'heir@example.org' });
    expect((await sync()).cancelled).toBe(1);
    expect([await groupsOf(ADA), await groupsOf(BEN)]).toEqual([['VIP'], ['Standard']]);
    expect([await holderOf('code-3'), await holderOf('code-7')]).toEqual([undefined, 'heir@example.org']);

    shop.change(ben, { state: 'cancelled' });
    await sync();
    const listed = await cancelled();
    expect(listed.map(({ email }) => email)).toEqual([BEN, 'guest0@example.org']);
    expect([await groupsOf(BEN), await emails()]).toEqual([[], expect.arrayContaining([BEN])]);
    await organiser.call('POST /desk/removals', { body: { ids: [listed[0].id] } });
    await organiser.call('POST /sources/:id/keep', { params, body: { ids: [listed[1].id] } });
    expect((await sync()).cancelled).toBe(0);
    expect(await emails()).not.toContain(BEN);
    expect(JSON.stringify([organiser.answers, await organiser.call('GET /log')])).not.toContain(SHOP_TOKEN);
  });

  it('changes nothing when a page fails, and waits out a short rate limit', async () => {
    const { organiser, shop, sync, emails } = await linked(new Kind());
    for (let index = 0; index < 60; index++) shop.sell(`guest${index}@example.org`);
    for (const [reply, error] of [
      [replyWith('', 500), 'status 500'],
      [replyWith('<html>Maintenance</html>'), 'not a list of tickets'],
      [replyWith('', 429), 'fewer requests'],
    ] as const) {
      shop.next.push(shop.reply, reply);
      expect((await sync()).error).toContain(error);
    }
    const source = { kind: shop.kind, url: shop.url + shop.path } as const;
    await organiser.call('POST /sources', { body: { ...source, token: 'wrong' } });
    expect((await sync()).error).toContain('status 401');
    expect(await emails()).toHaveLength(1);

    await organiser.call('POST /sources', { body: { ...source, token: SHOP_TOKEN } });
    shop.next.push(shop.reply, replyWith('', 429, { 'retry-after': '1' }));
    expect((await sync()).state).toBe('current');
    expect(await emails()).toHaveLength(61);
  });
});

describe('a ticket shop', () => {
  it("reads pretix's buyers, add-ons, merchandise and blocked tickets", async () => {
    const { organiser, shop, sync, emails, groupsOf } = await linked(new Pretix());
    const positions = [
      pretixPosition(11, { attendee_name: 'A colleague' }),
      pretixPosition(12, { attendee_email: BEN }),
      pretixPosition(13, { item: 4, variation: 7, addon_to: 12 }),
      pretixPosition(14, { item: 3, attendee_email: 'shirt@example.org' }),
      pretixPosition(15, { attendee_email: 'blocked@example.org', blocked: ['admin'] }),
      pretixPosition(16, { attendee_email: 'dropped@example.org', canceled: true }),
      pretixPosition(17, { item: 4, variation: 7, addon_to: 15 }),
      pretixPosition(18, { item: 4, variation: 7, addon_to: 14 }),
    ];
    const buyer = { email: ADA, invoice_address: { name: 'Ada Ek', company: 'Dikes' } };
    shop.sell('', { order: { ...buyer, status: 'n', valid_if_pending: true, positions } });
    await sync();
    expect((await emails()).sort()).toEqual([ADA, BEN, organiser.email]);
    expect(await groupsOf(BEN)).toEqual(['Dinner – Vegan', 'Standard']);
    const { items } = await organiser.call('GET /desk/people', { query: { q: ADA } });
    expect(items).toMatchObject([{ name: 'Ada Ek', organisation: 'Dikes' }]);
  });

  it('suspends if the organiser chose that, until the person has a ticket again', async () => {
    const { organiser, shop, sync, signIn, cancelled } = await linked(new Pretix(), 'suspend');
    const sales = [ADA, organiser.email, ...'abcde'.split('').map((name) => `${name}@example.org`)].map(
      (email) => shop.sell(email),
    );
    await sync();
    for (const sale of sales.slice(0, 2)) shop.change(sale, { state: 'cancelled' });
    await sync();
    expect([await signIn(ADA), await signIn(organiser.email)]).toEqual(['suspended', 'ok']);

    shop.sell(ADA);
    for (const sale of sales.slice(2)) shop.change(sale, { state: 'cancelled' });
    await sync();
    expect([await signIn(ADA), await signIn('a@example.org')]).toEqual(['ok', 'ok']);
    expect(await cancelled()).toHaveLength(5);
  });

  it("keeps the help desk's corrections and removals", async () => {
    const { organiser, shop, sync, emails, groupsOf } = await linked(new Pretix());
    const sales = [shop.sell(ADA), shop.sell(BEN)];
    await sync();
    const at = async (q: string) => ({
      id: (await organiser.call('GET /desk/people', { query: { q } })).items[0].id,
    });
    await organiser.call('PATCH /desk/people/:id', {
      params: await at(ADA),
      body: { email: 'ek@example.org' },
    });
    await organiser.call('DELETE /desk/people/:id', { params: await at(BEN) });
    for (const sale of sales) shop.change(sale, { type: 'VIP' });
    expect((await sync()).cancelled).toBe(0);
    expect((await emails()).sort()).toEqual(['ek@example.org', organiser.email]);
    expect(await groupsOf('ek@example.org')).toEqual(['VIP']);
  });

  it.each(['singly', 'together'])(
    'lets in people who were removed %s only with a new ticket',
    async (how) => {
      const { organiser, shop, sync, emails, signIn } = await linked(new Pretix());
      const [ada, ben] = [shop.sell(ADA), shop.sell(BEN)];
      await sync();
      shop.change(ada, { state: 'cancelled' });
      await sync();
      for (const q of [ADA, BEN]) {
        const [{ id }] = (await organiser.call('GET /desk/people', { query: { q } })).items;
        await (how === 'singly'
          ? organiser.call('DELETE /desk/people/:id', { params: { id } })
          : organiser.call('POST /desk/removals', { body: { ids: [id] } }));
      }
      shop.change(ben, { type: 'VIP' });
      shop.sell(ADA, { state: 'unpaid' });
      await sync();
      expect(await emails()).toEqual([organiser.email]);

      shop.sell(ADA);
      expect(await signIn(ADA)).toBe('ok');
      expect(await emails()).not.toContain(BEN);
    },
  );

  it('lets in someone who has just bought a ticket, with one look for a crowd', async () => {
    const { forum, shop, sync, signIn } = await linked(new Eventbrite());
    await sync();
    shop.sell(ADA);
    expect(await signIn(ADA)).toBe('ok');

    shop.sell(BEN);
    const requests = shop.requests.length;
    const crowd = Promise.all(
      [BEN, ...Array.from({ length: 20 }, (_, n) => `no${n}@example.org`)].map(signIn),
    );
    const counter = forum.ctx.db
      .selectFrom('rateCounters')
      .select('count')
      .where('key', 'like', 'unregistered:%');
    await expect.poll(async () => (await counter.executeTakeFirst())?.count).toBe(22);
    forum.clock.advance(SOURCE_LIMITS.lookGap);
    expect(await crowd).toEqual(['ok', ...Array(20).fill('not_registered')]);
    expect(shop.requests).toHaveLength(requests + 1);
  });

  it('is run by one node at a time, and by another once a lease has run out', async () => {
    const { forum, shop, params, sync } = await linked(new Pretix());
    const { reply } = shop;
    let [open, most] = [0, 0];
    shop.reply = (...call) => {
      most = Math.max(most, ++open);
      setTimeout(() => (open--, reply(...call)), 50);
    };
    const url = onPostgres ? (await forum.spawn({ FETCH_HOSTS: shop.host })).url : forum.url;
    const other = forum.client(forum.organiser.token, url);
    await Promise.all([sync(), other.call('POST /sources/:id/sync', { params }), sync()]);
    expect(most).toBe(1);

    const leasedUntil = forum.clock.now() + MINUTE;
    await forum.ctx.write((tx) => tx.updateTable('linkedSources').set({ leasedUntil }).execute());
    shop.sell(ADA);
    const waiting = sync();
    forum.clock.advance(MINUTE);
    expect((await waiting).runs[0].text).toContain('1 person added');
  });
});
