import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { ownForum, useForum } from '../../../../test/support/use-forum';
import { keepMeta, readMeta } from '../../lib/db/meta';
import { plainMail, queueMail } from '../mail/mail.service';

const forum = useForum();
const mail = (to) => ({ to, subject: 'Hello\r\nBcc: spy@example.org', text: 'Text' });

test('a transaction that fails takes its own writes, mail and actions with it, and nobody else’s', async () => {
  const { ctx } = forum;
  const ran = [];
  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c'].map((name) =>
      ctx.write(async (tx) => {
        await keepMeta(tx, name, 'written');
        await queueMail(ctx, tx, mail(`${name}@example.org`));
        tx.afterCommit(() => ran.push(name));
        if (name === 'b') throw new Error('refused');
      }),
    ),
  );
  await ctx.outbox.flush();
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await Promise.all(['a', 'b', 'c'].map((name) => readMeta(ctx.db, name)))).toEqual([
    'written',
    undefined,
    'written',
  ]);
  expect(ran.sort()).toEqual(['a', 'c']);
  expect(forum.mail.received.map(({ to }) => to).sort()).toEqual(['a@example.org', 'c@example.org']);
});

test('mail waits for a server that is down and for a restart, and a refused recipient is given up', async () => {
  await forum.mail.stop();
  await forum.ctx.write(async (tx) => {
    for (const to of ['later@example.org', 'gone@example.org']) await queueMail(forum.ctx, tx, mail(to));
  });
  await forum.ctx.outbox.flush();
  await forum.halt();
  forum.mail.refuse = (to) => (to === 'gone@example.org' ? 550 : undefined);
  await forum.mail.start();
  await forum.restart();
  forum.clock.advance(MINUTE);
  await forum.mail.next('later@example.org');
  await forum.ctx.outbox.flush();
  expect(
    await forum.ctx.db
      .selectFrom('jobs')
      .select(['lastError', 'failedAt'])
      .where('lane', '=', 'mail')
      .execute(),
  ).toEqual([{ lastError: expect.stringContaining('550'), failedAt: expect.any(Number) }]);
});

test('under MAIL_RATE, a sign-in mail overtakes a long queue', async () => {
  const { ctx, mail: inbox, nobody, organiser } = await ownForum({ env: { MAIL_RATE: '4' } });
  await ctx.write(async (tx) => {
    for (let n = 0; n < 300; n++) await queueMail(ctx, tx, mail(`guest${n}@example.org`));
  });
  await nobody.call('POST /auth/link', { body: { email: organiser.email } });
  await inbox.next(organiser.email);
  expect(inbox.received.length).toBeLessThan(60);
});

test('the OpenAPI document describes the contract', async () => {
  const { paths } = await forum.nobody.call('GET /openapi.json');
  expect(
    paths['/api/me'].patch.requestBody.content['application/json'].schema.properties.displayName.maxLength,
  ).toBe(120);
  expect(paths['/api/me/photo'].put.requestBody.content).toHaveProperty('multipart/form-data');
  expect(paths['/api/auth/link'].post.security).toEqual([]);
});

test('after a fast clock is corrected, jobs wait their own delay, and one set for a time keeps it', async () => {
  const { ctx, clock, mail: inbox, organiser } = await ownForum();
  clock.advance(HOUR);
  await ctx.write((tx) =>
    ctx.outbox.add(tx, plainMail, mail('held@example.org'), { dueAt: clock.now() + 2 * MINUTE }),
  );
  const publishedAt = new Date(clock.now() + 2 * MINUTE).toISOString();
  await organiser.call('POST /announcements', { body: { title: 'Lunch', body: 'Served', publishedAt } });
  // As if a node with the fast clock had died while it ran the job.
  await ctx.write((tx) =>
    tx.updateTable('jobs').set({ leasedUntil: clock.now() }).where('lane', '=', 'mail').execute(),
  );
  const receivedAfter = async (milliseconds) => {
    clock.advance(milliseconds);
    await ctx.outbox.flush();
    return inbox.received.map(({ to }) => to);
  };

  expect(await receivedAfter(-HOUR)).toEqual([]);
  expect(await receivedAfter(MINUTE)).toEqual([]);
  expect(await receivedAfter(MINUTE)).toEqual(['held@example.org']);
  expect(await ctx.db.selectFrom('jobs').select('dueAt').execute()).toEqual([
    { dueAt: Date.parse(publishedAt) },
  ]);
});
