import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { SIGN_IN } from '@core/types/limits/common';
import { addLiveSession, addOpenPoll, voteFor } from '../../../../test/support/live';
import { signInParts } from '../../../../test/support/smtp';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';
import { within } from '../../lib/concurrency/within';
import { plainMail } from '../mail/mail.service';

test.runIf(onPostgres)(
  'two nodes share images, sign-in links and limits, and send each job once',
  async () => {
    const forum = await ownForum();
    const other = (await forum.spawn()).url;
    const doors = [forum.nobody, forum.client(undefined, other)];
    const [ada, grace] = await forum.addPeople(2);

    const content = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer();
    const { photoUrl } = await ada!.call('PUT /me/photo', { file: { name: 'ada.png', content } });
    const photo = other + new URL(photoUrl, other).pathname;
    expect((await fetch(photo)).headers.get('content-type')).toBe('image/webp');
    await ada!.call('DELETE /me/photo');
    await expect.poll(async () => (await fetch(photo)).status).toBe(404);

    await doors[0]!.call('POST /auth/link', { body: { email: ada!.email } });
    const { token } = signInParts((await forum.mail.next(ada!.email)).text);
    const spent = await Promise.all(doors.map((door) => door.try('POST /auth/verify', { body: { token } })));
    expect(spent.map(({ status }) => status).sort()).toEqual([200, 400]);

    const flood = await Promise.all(
      Array.from({ length: 20 }, (_, turn) =>
        doors[turn % 2]!.try('POST /auth/link', { body: { email: grace!.email } }),
      ),
    );
    expect(flood.filter(({ status }) => status === 202)).toHaveLength(SIGN_IN.mailsPerWindow);

    // Jobs for a later moment, which both nodes then find due; and more that outlive the node that took them in.
    const schedule = (subject: string) => {
      const mails = Array.from({ length: 80 }, (_, index) => ({
        to: `guest${index}@example.org`,
        subject,
        text: 'Hello',
      }));
      return forum.ctx.write((tx) =>
        forum.ctx.outbox.addMany(tx, plainMail, mails, { dueAt: Date.now() + 300 }),
      );
    };
    const recipients = (subject: string) =>
      forum.mail.received.filter((mail) => mail.subject === subject).map(({ to }) => to);
    await schedule('Both');
    await expect.poll(() => new Set(recipients('Both')).size).toBe(80);
    await schedule('Survivor');
    await forum.halt();
    await expect.poll(() => new Set(recipients('Survivor')).size).toBe(80);
    expect([recipients('Both').length, recipients('Survivor').length]).toEqual([80, 80]);
  },
);

test.runIf(onPostgres)(
  'a node that is paused inside a vote loses its lock to the node that waits for it',
  async () => {
    const forum = await ownForum();
    const { ctx, organiser } = forum;
    const node = await forum.spawn();
    onTestFinished(() => void node.child.kill('SIGCONT'));
    const [ada, grace] = await forum.addPeople(2);
    const poll = await addOpenPoll(organiser, (await addLiveSession(forum)).id);
    const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

    // The other node is paused while it waits for the poll's lock, which it gets as soon as this commits.
    const { unanswered } = await ctx.store.longWrite(async (tx) => {
      await tx.selectFrom('polls').select('id').where('id', '=', poll.id).forUpdate().execute();
      const unanswered = voteFor(forum.client(ada!.token, node.url), poll, 0);
      await expect.poll(async () => (await waiting.execute(ctx.db)).rows.length).toBe(1);
      node.child.kill('SIGSTOP');
      return { unanswered };
    });

    // Half of the 30 s after which PostgreSQL itself would end the transaction.
    const { body } = await within(15_000, voteFor(grace!, poll, 1));
    expect(poll.options.map(({ id }) => body.counts[id] ?? 0)).toEqual([0, 1, 0]);
    node.child.kill('SIGCONT');
    expect((await unanswered).status).toBe(503);
    expect((await voteFor(forum.client(ada!.token, node.url), poll, 0)).status).toBe(200);
  },
);
