// What leaves the app is read here from a browser's push service, the OneSignal stand-in and the SMTP server.
import { beforeAll, expect, test } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import type { Person } from '../../../../test/support/forum';
import { useForum } from '../../../../test/support/use-forum';
import { jobKind } from '../../lib/outbox/job';
import { sendDueReminders } from './reminders.service';

const forum = useForum({ push: true, now: '2031-05-06T06:00:00Z' });
const at = (time: string) => `2031-05-06T${time}:00+02:00`;
/** Without direction marks, and with every kind of space as a plain one. */
const plain = (text: string) =>
  text.replace(/[\u2066-\u2069\u200e\u200f]/g, '').replace(/[\u00a0\u202f]/g, ' ');

async function addReader(locale: string | null) {
  const person = await forum.addPerson();
  await person.call('PATCH /me', { body: { locale } });
  const browser = await forum.subscribe(person);
  /** Also checks that the phone and the browser show the same. */
  const pushes = async () => {
    const native = await forum.pushesTo(person);
    expect(browser.shown()).toEqual(native);
    return native.map(({ title, body }) => plain(`${title} / ${body}`));
  };
  return Object.assign(person, { browser, pushes });
}

const star = (person: Person, sessionId: string) =>
  person.call('PUT /bookmarks/:sessionId', { params: { sessionId } });

async function wait(time: number) {
  await forum.ctx.outbox.flush();
  forum.clock.set(forum.clock.now() + time);
}

beforeAll(async () => {
  const body = { locales: ['de', 'fr', 'ar', 'en'], startDate: '2031-05-06', endDate: '2031-05-08' };
  await forum.organiser.call('PATCH /forum', { body: { ...body, name: 'Delta', meetingPoints: ['Lobby'] } });
});

test("a moved session, its reminder and its calendar entry use each reader's language, translation and clock", async () => {
  const readers = [await addReader('fr'), await addReader('en-US'), await addReader(null)];
  const room = await forum.organiser.call('POST /rooms', {
    body: { name: 'Saal', translations: { fr: { name: 'Grande salle' } } },
  });
  const { id } = await forum.organiser.call('POST /sessions', {
    body: {
      ...{ title: 'Flüsse', type: 'talk', start: at('14:00'), end: at('16:00'), roomId: room.id },
      translations: { fr: { title: 'Fleuves' }, en: { title: 'Rivers' } },
    },
  });
  for (const reader of readers) await star(reader, id);
  await forum.organiser.call('PATCH /sessions/:id', { params: { id }, body: { start: at('15:30') } });
  expect(await Promise.all(readers.map(({ pushes }) => pushes()))).toEqual([
    ['Session modifiée : Fleuves / Désormais : mar. 6 mai, 15:30 · Grande salle'],
    ['Session changed: Rivers / Now Tue, May 6, 3:30 PM · Saal'],
    ['Session geändert: Flüsse / Jetzt Di., 6. Mai, 15:30 · Saal'],
  ]);

  forum.clock.set(Date.parse(at('15:21')));
  await sendDueReminders(forum.ctx);
  await forum.ctx.outbox.flush();
  expect(readers[0]!.browser.shown().at(-1)).toMatchObject({
    title: 'Fleuves',
    body: 'Début à 15:30 · Grande salle',
  });
  const { body: calendar } = await readers[0]!.try('GET /me/calendar');
  expect(String(calendar)).toMatch(/SUMMARY:Fleuves\r\nLOCATION:Grande salle/);
});

test('an announcement makes one OneSignal call for each language, and a summary is translated too', async () => {
  const readers = [await addReader('ar'), await addReader('ar-EG'), await addReader('zh-Hans')];
  const announce = async () => {
    const translations = { ar: { title: 'الغداء' } };
    await forum.organiser.call('POST /announcements', {
      body: { title: 'Essen', body: 'Foyer', pushed: true, translations },
    });
    await forum.ctx.outbox.flush();
  };
  const calls = forum.oneSignal.sent.length;
  await announce();
  expect(await readers[0]!.pushes()).toEqual(['الغداء / Foyer']);
  expect(await readers[2]!.pushes()).toEqual(['Essen / Foyer']);
  expect(forum.oneSignal.sent.length - calls).toBe(2);
  expect(readers[0]!.browser.payloads[0].notification).toMatchObject({ lang: 'ar', dir: 'rtl' });

  for (let sent = 1; sent < 10; sent++) await announce();
  await wait(15 * MINUTE);
  expect((await readers[1]!.pushes()).at(-1)).toBe('إعلانان جديدان / الغداء\nالغداء');
  expect((await readers[2]!.pushes()).at(-1)).toBe('2 条新公告 / Essen\nEssen');
});

test('one change of dates reaches three people in three languages, by Web Push, OneSignal and mail', async () => {
  const readers = [await addReader('fr'), await addReader('ar'), await addReader('zh')];
  for (const reader of readers) {
    const { id: inviteeId } = await forum.addPerson();
    const start = '2031-05-08T10:00:00+02:00';
    await reader.call('POST /meetings', {
      body: { inviteeId, start, durationMin: 30, meetingPoint: 'Lobby' },
    });
  }
  await forum.organiser.call('PATCH /forum', { body: { endDate: '2031-05-07' } });

  expect(await Promise.all(readers.map(({ pushes }) => pushes()))).toEqual([
    ['Rendez-vous annulé / Les dates ou le fuseau horaire du forum ont changé.'],
    ['أُلغي الاجتماع / تغيّرت تواريخ المنتدى أو منطقته الزمنية.'],
    ['会面已取消 / 论坛的日期或时区已更改。'],
  ]);
  const mails = await Promise.all(readers.map(({ email }) => forum.mail.next(email)));
  expect(mails.map(({ subject }) => plain(subject))).toEqual([
    'Delta : rendez-vous annulé',
    'Delta: أُلغي الاجتماع',
    'Delta：会面已取消',
  ]);
  expect(mails[0]!.text).toContain('- jeu. 8 mai, 10:00');
  expect(mails[1]!.html).toContain('lang="ar" dir="rtl"');
  expect(mails[1]!.html).toContain(`href="${forum.ctx.settings.publicUrl}/more/meetings"`);
});

test("a sign-in mail follows the screen that asked, or else the account, or else the forum's first language", async () => {
  const subject = async (email: string, headers = {}) => {
    await fetch(`${forum.ctx.settings.publicUrl}/api/auth/link`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify({ email }),
    });
    await forum.ctx.outbox.flush();
    return (await forum.mail.next(email)).subject;
  };
  const [french, unknown] = [await addReader('fr'), await addReader(null)];
  expect(await subject(french.email, { 'accept-language': 'es-MX' })).toBe('Inicie sesión en Delta');
  expect(await subject(french.email)).toBe('Connexion à Delta');
  expect(await subject(unknown.email)).toBe('Bei Delta anmelden');
});

test('someone whose account is removed is told in the language that it had', async () => {
  const { email } = await addReader('es');
  const { items } = await forum.organiser.call('GET /desk/people', { query: { q: email } });
  await forum.organiser.call('DELETE /desk/people/:id', { params: { id: items[0]!.id } });
  expect((await forum.mail.next(email)).subject).toBe('Delta: cuenta eliminada');
});

test('notices, held pushes and jobs that 1.0.0 left waiting still send', async () => {
  const reader = await addReader('fr');
  const { pushAlias } = await reader.call('GET /me');
  const now = forum.clock.now();
  const message = (tag: string) => ({
    title: tag,
    body: 'Old',
    path: '/',
    tag,
    serial: 1,
    expiresAt: now + MINUTE,
  });
  const session = { sessionId: 's', title: 'Seen', change: 'cancelled', start: now, roomName: null };
  const notices = [
    { kind: 'personal', userIds: [reader.id], title: 'Meeting accepted', body: 'Old', path: '/' },
    { kind: 'sessions', sessions: [{ ...session, userIds: [reader.id] }] },
  ];
  const waiting = { everyone: { since: now, latest: [message('A'), message('B')], tags: ['A', 'B'] } };
  const jobs = [
    ['mail', 'mail', { to: reader.email, subject: 'Old mail', text: 'Old text\n' }],
    ['sign-in-mail', 'mail', reader.email],
    [
      'onesignal',
      'push',
      { message: message('C'), aliases: [pushAlias], idempotencyKey: crypto.randomUUID() },
    ],
    ['push-dispatch', undefined, null],
  ] as const;
  await forum.ctx.write(async (tx) => {
    const rows = notices.map((notice, serial) => ({
      id: `${serial}`,
      serial,
      notice: JSON.stringify(notice),
    }));
    await tx.insertInto('notices').values(rows).execute();
    const queue = JSON.stringify({ sentAt: [], waiting });
    await tx.insertInto('pushQueues').values({ userId: reader.id, queue, dueAt: now }).execute();
    for (const [name, lane, payload] of jobs)
      await forum.ctx.outbox.add(tx, jobKind<unknown>(name, lane && { queue: lane }), payload);
  });

  const pushes = (await forum.pushesTo(reader)).map(({ title, body }) => plain(`${title} / ${body}`));
  expect(pushes.sort()).toEqual([
    '2 nouvelles annonces / A\nB',
    'C / Old',
    'Meeting accepted / Old',
    'Session modifiée : Seen / Cette session est annulée.',
  ]);
  const mails = [await forum.mail.next(reader.email), await forum.mail.next(reader.email)];
  expect(mails.map(({ subject }) => subject).sort()).toEqual(['Connexion à Delta', 'Old mail']);
});
