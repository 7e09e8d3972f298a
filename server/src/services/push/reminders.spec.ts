import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '@core/types/limits/common';
import { addSession, moveSession } from '../../../../test/support/starred-sessions';
import { useForum } from '../../../../test/support/use-forum';
import { sendDueReminders } from './reminders.service';
import { dueReminders } from './push.extension-points';

const forum = useForum({ push: true, now: '2031-05-06T06:00:00Z' });
const at = (time: string) => Date.parse(`2031-05-06T${time}:00+02:00`);

/** Twice at once, as two nodes would. */
async function lookAt(time: string) {
  forum.clock.set(at(time));
  await Promise.all([sendDueReminders(forum.ctx), sendDueReminders(forum.ctx)]);
  await forum.ctx.outbox.flush();
}

async function personWithBrowser() {
  const person = await forum.addPerson();
  const browser = await forum.subscribe(person);
  const reminders = () => browser.shown().filter(({ title }) => !/changed/.test(title));
  return { person, browser, reminders };
}

test('a browser is reminded ten minutes before, once over nodes and restarts, and OneSignal is not', async () => {
  const { person, reminders } = await personWithBrowser();
  const { id } = await addSession(forum, 'Keynote', at('09:00'), person);
  await lookAt('08:48');
  expect(reminders()).toEqual([]);
  await lookAt('08:50');
  await forum.restart();
  await lookAt('08:55');
  expect(reminders()).toEqual([{ title: 'Keynote', body: 'Starts at 09:00', path: `/agenda/session/${id}` }]);
  expect(Number(forum.pushService.requests[0]!.headers['ttl'])).toBeLessThanOrEqual(600);
  expect(await forum.pushesTo(person)).toEqual([]);
});

test('reminders follow a move, and end with a cancellation or the bookmark', async () => {
  const { person, reminders } = await personWithBrowser();
  const [moved, cancelled, dropped] = await Promise.all(
    ['Moved', 'Cancelled', 'Dropped'].map((title) => addSession(forum, title, at('10:00'), person)),
  );
  await moveSession(forum, moved.id, at('11:00'));
  await forum.organiser.call('PATCH /sessions/:id', {
    params: { id: cancelled.id },
    body: { status: 'cancelled' },
  });
  await person.call('DELETE /bookmarks/:sessionId', { params: { sessionId: dropped.id } });
  await lookAt('09:51');
  await lookAt('10:51');
  await moveSession(forum, moved.id, at('11:30'));
  await lookAt('11:21');
  expect(reminders().map(({ title, body }) => `${title}: ${body}`)).toEqual([
    'Moved: Starts at 11:00',
    'Moved: Starts at 11:30',
  ]);
});

test('starring a past session, or one about to start, fires nothing; nor does one missed while the server was down', async () => {
  const { person, reminders } = await personWithBrowser();
  for (const offset of [-HOUR, 5 * MINUTE, 30 * MINUTE])
    await addSession(forum, 'Talk', at('11:21') + offset, person);
  await lookAt('11:22');
  await lookAt('11:52');
  expect(reminders()).toEqual([]);
});

test("what is due together is one push, other features' reminders among it", async () => {
  const { person, reminders } = await personWithBrowser();
  await addSession(forum, 'Panel', at('13:00'), person);
  const meeting = {
    key: 'meeting:1',
    title: 'Meeting',
    place: 'Café',
    start: at('13:00'),
    path: '/more/meetings',
    userIds: [person.id],
  };
  forum.ctx.features = [
    ...forum.ctx.features,
    {
      extensions: [
        dueReminders.extend(async (_, { from, to }) =>
          from < meeting.start && meeting.start <= to ? [meeting] : [],
        ),
      ],
    },
  ];
  await lookAt('12:51');
  await lookAt('12:52');
  expect(reminders()).toMatchObject([
    {
      title: '2 things on your agenda start soon',
      body: expect.stringContaining('Meeting: Starts at 13:00 · Café'),
    },
  ]);
});
