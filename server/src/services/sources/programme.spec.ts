import { describe, expect, it, onTestFinished } from 'vitest';
import { MINUTE } from '@core/types/limits/common';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { frabSchedule, type Talk } from '../../../../test/support/frab-schedule';
import { linkProgramme } from '../../../../test/support/sources';
import { type Reply, replyWith, StandIn } from '../../../../test/support/stand-in';
import { ownForum } from '../../../../test/support/use-forum';
import { checkSources } from './sources-check.service';
import { runDueSources } from './triggers.service';

const talks = (count: number, changes: Record<number, Partial<Talk>> = {}): Talk[] =>
  Array.from({ length: count }, (_, id) => ({
    id: id + 1,
    title: `Talk ${id}`,
    date: `2027-05-04T${10 + id}:00:00+02:00`,
    ...changes[id],
  }));

async function linked(env?: Record<string, string>, write: (some: Talk[]) => string = frabSchedule) {
  const dates = { startDate: '2027-05-04', endDate: '2027-05-05' };
  const forum = await ownForum({ now: '2027-05-04T07:55:00Z', forum: dates, env });
  const site = await new StandIn().start();
  onTestFinished(() => site.stop());
  const publish = (some: Talk[]) => (site.reply = replyWith(write(some)));
  publish(talks(10));
  const { organiser } = forum;
  const params = { id: (await linkProgramme(forum, site, '/schedule.xml?key=private-part')).id };
  const sync = () => organiser.call('POST /sources/:id/sync', { params });
  const sessions = async () =>
    (await organiser.call('GET /sessions')).sort((a, b) => a.title.localeCompare(b.title));
  const subjects = async () => {
    await forum.ctx.outbox.flush();
    return forum.mail.received.map(({ subject }) => subject);
  };
  expect(await sync()).toMatchObject({ state: 'current', error: null });
  return { forum, organiser, site, params, publish, sync, sessions, subjects };
}

describe('a linked programme', () => {
  it('applies harmless changes on schedule, and nothing while unchanged or paused', async () => {
    const { forum, organiser, site, params, publish, sync, sessions } = await linked();
    const later = () => (forum.clock.advance(SOURCE_LIMITS.checkEvery), runDueSources(forum.ctx));
    const phone = await (await forum.addPerson()).connect();
    expect((await sync()).runs).toHaveLength(1);

    publish(talks(9, { 0: { room: 'Hall B' } }));
    await runDueSources(forum.ctx);
    expect(site.requests).toHaveLength(2);
    await later();
    await expect.poll(() => phone.events('session:changed')).toHaveLength(1);
    expect((await sessions()).filter(({ status }) => status === 'cancelled')).toHaveLength(1);
    await expect
      .poll(async () => (await organiser.call('GET /sources'))[0].runs[0].text)
      .toBe('1 session changed and 1 session cancelled.');

    await organiser.call('PUT /sources/:id/pause', { params });
    await later();
    expect(site.requests).toHaveLength(3);
    await organiser.call('DELETE /sources/:id', { params });
    expect(await sessions()).toHaveLength(10);
    expect(JSON.stringify(await organiser.call('GET /log'))).not.toContain('private-part');
  });

  it('waits before it cancels much, tells the organisers once, and goes on after the usual preview', async () => {
    const { organiser, site, params, publish, sync, sessions, subjects } = await linked();
    const before = await sessions();
    publish(talks(7));
    expect((await sync()).review).toBe('The programme would cancel 3 of 10 sessions.');
    publish(talks(6));
    const { state, importId } = await sync();
    expect(state).toBe('review');
    expect(await sessions()).toEqual(before);
    expect(await subjects()).toEqual([`Changes from ${site.host} wait for your review`]);

    const file = { name: 'linked', content: await organiser.call('GET /sources/:id/file', { params }) };
    const report = await organiser.call('POST /import/agenda', { file, query: { source: importId! } });
    expect(report.removed).toBe(4);
    expect((await organiser.call('POST /sources/:id/review', { params })).state).toBe('current');
  });

  it('waits when a spreadsheet loses its last rows, also after they were sorted', async () => {
    const { publish, sync, sessions } = await linked(undefined, (some) =>
      ['Title,Start,End', ...some.map(({ title }) => `${title},2027-05-04 10:00,11:00`)].join('\n'),
    );
    const check = async (some: Talk[]) => (publish(some), (await sync()).review);
    const cancelled = async () => (await sessions()).filter(({ status }) => status === 'cancelled').length;
    expect(await check(talks(40))).toBeNull();
    const sorted = talks(40).reverse();
    expect(await check(sorted)).toBeNull();
    expect(await check(sorted.slice(0, -3))).toBe(
      'The file may be cut short: its last rows are missing. Sessions that would be cancelled: 3.',
    );
    expect(await cancelled()).toBe(0);
    expect(await check(sorted.slice(0, -2))).toBeNull();
    expect(await check(sorted.slice(4, -2))).toBeNull();
    expect(await cancelled()).toBe(6);
  });

  it.each(['edit', 'delay'])(
    'waits before it undoes a hand-made %s, and asks about it once',
    async (kind) => {
      const { organiser, params, publish, sync, sessions } = await linked();
      const [{ id }] = await sessions();
      await (kind === 'edit'
        ? organiser.call('PATCH /sessions/:id', { params: { id }, body: { end: '2027-05-04T08:50:00Z' } })
        : organiser.call('POST /delays', { body: { sessionId: id, minutes: 5, mode: 'extend' } }));
      const changes = { 0: { duration: '00:30' }, 9: { title: 'Talk 9, retitled' } };
      publish(talks(10, changes));
      expect((await sync()).review).toBe('The programme disagrees with 1 hand edit or delay.');
      expect((await sessions())[9].title).toBe('Talk 9');

      const file = { name: 'linked', content: await organiser.call('GET /sources/:id/file', { params }) };
      const { handEdits } = await organiser.call('POST /import/agenda', { file, query: { dryRun: 'true' } });
      await organiser.call('POST /sources/:id/review', { params, body: { keepEdits: [handEdits[0].id] } });
      publish(talks(11, changes));
      expect((await sync()).state).toBe('current');
      const after = await sessions();
      expect([after.length, after[0].end, after[10].title]).toEqual([
        11,
        '2027-05-04T08:50:00.000Z',
        'Talk 9, retitled',
      ]);
    },
  );

  it('changes nothing on a bad answer, and says what was wrong', async () => {
    const { forum, site, publish, sync, sessions, subjects } = await linked({ FETCH_TIMEOUT: '2' });
    const [before, { lastSuccessAt }] = [await sessions(), await sync()];
    const answers: [Reply, RegExp][] = [
      [replyWith('Down', 503), /status 503/],
      [replyWith('', 401), /refused access/],
      [replyWith(''), /is empty/],
      [replyWith('<!DOCTYPE html><html><body>Back soon</body></html>'), /web page/],
      [replyWith('Service unavailable, try again later'), /./],
      [replyWith(frabSchedule([])), /no sessions/i],
      [replyWith(frabSchedule(talks(10)).slice(0, 900)), /./],
      [replyWith('x', 200, { 'content-length': String(51 * 2 ** 20) }), /larger than 50 MB/],
      [replyWith('', 302, { location: `${forum.url}/api/health` }), /private address/],
      [() => undefined, /did not answer within 2 s/],
      [replyWith('', 429, { 'retry-after': '600' }), /fewer requests/],
    ];
    for (const [reply, error] of answers) {
      site.reply = reply;
      expect(await sync()).toMatchObject({
        state: 'failing',
        lastSuccessAt,
        error: expect.stringMatching(error),
      });
    }
    expect(await sessions()).toEqual(before);
    expect(await subjects()).toEqual([`The linked source ${site.host} keeps failing`]);
    expect(await checkSources(forum.ctx.db, forum.clock.now())).toEqual([
      {
        verdict: 'fail',
        text: expect.stringMatching(/Last success: 2027.*10 sessions added.*fewer requests/),
      },
    ]);

    publish(talks(10));
    expect((await sync()).state).toBe('failing');
    forum.clock.advance(10 * MINUTE);
    expect((await sync()).state).toBe('current');
  });

  it('waits for a spreadsheet to be mapped, and reads later versions in the same way', async () => {
    const { forum, organiser, site, sessions } = await linked();
    const sheet = (...titles: string[]) =>
      replyWith(
        ['Aaa,Bbb,Ccc', ...titles.map((title) => `${title},2027-05-05 10:00,2027-05-05 11:00`)].join('\n'),
      );
    site.reply = sheet('Locks', 'Weirs');
    const params = { id: (await linkProgramme(forum, site, '/sheet.csv')).id };
    expect((await organiser.call('POST /sources/:id/sync', { params })).review).toMatch(/raises a question/);

    const file = { name: 'linked', content: await organiser.call('GET /sources/:id/file', { params }) };
    const { understood } = await organiser.call('POST /import/agenda', {
      file,
      query: { dryRun: 'true' },
      body: { mapping: {} },
    });
    const columns = Object.fromEntries(
      understood.tables[0].columns.map(({ key }, index) => [key, ['title', 'start', 'end'][index]]),
    );
    await organiser.call('POST /import/agenda', { file, body: { mapping: { columns } } });
    expect((await organiser.call('POST /sources/:id/review', { params })).state).toBe('current');
    site.reply = sheet('Locks', 'Weirs', 'Polders');
    expect((await organiser.call('POST /sources/:id/sync', { params })).runs[0].text).toBe(
      '1 session added.',
    );
    expect(await sessions()).toHaveLength(13);
  });

  it('fetches a portrait that is the only change', async () => {
    const { forum, organiser, site } = await linked();
    const sheet = (photo: string) =>
      replyWith(`Title,Start,End,Speaker,Photo\nLocks,2027-05-05 10:00,2027-05-05 11:00,Ada Ek,${photo}`);
    site.reply = sheet('');
    const params = { id: (await linkProgramme(forum, site, '/sheet.csv')).id };
    await organiser.call('POST /sources/:id/sync', { params });
    site.reply = sheet(`${site.url}/ada.png`);
    await organiser.call('POST /sources/:id/sync', { params });
    await forum.ctx.outbox.flush();
    expect(site.requests.at(-1)?.url.pathname).toBe('/ada.png');
  });

  it('keeps two addresses apart although their files look alike', async () => {
    const { forum, organiser, site, publish, sessions } = await linked();
    publish(talks(9));
    const params = { id: (await linkProgramme(forum, site, '/other.xml')).id };
    await organiser.call('POST /sources/:id/sync', { params });
    expect((await sessions()).filter(({ status }) => status !== 'cancelled')).toHaveLength(19);
  });

  it('refuses an address that may not be fetched, and starts none in the sample forum', async () => {
    const forum = await ownForum({ sample: true });
    const { status, body } = await forum.organiser.try('POST /sources', {
      body: { kind: 'programme', url: `${forum.url}/api/health` },
    });
    expect([status, body.fields.url]).toEqual([400, expect.stringContaining('FETCH_HOSTS')]);
    expect(await forum.organiser.call('GET /sources')).toEqual([]);
  });
});
