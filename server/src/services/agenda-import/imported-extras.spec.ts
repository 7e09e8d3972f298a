// Every portrait here is on a loopback server of this test's own.
import { afterAll, expect, it } from 'vitest';
import { star } from '../../../../test/support/agenda';
import type { TestForum } from '../../../../test/support/forum';
import { PICTURE } from '../../../../test/support/scene';
import { replyWith, StandIn } from '../../../../test/support/stand-in';
import { ownForum } from '../../../../test/support/use-forum';
import { portraitRule } from '../../guards/portraits';

const site = await new StandIn().start();
afterAll(() => site.stop());

function load(forum: TestForum, event: object) {
  const talk = { guid: '1', title: 'Tides', date: '2027-05-04T10:00:00+02:00', duration: '00:30', ...event };
  const conference = { acronym: 'ports', days: [{ date: '2027-05-04', rooms: { Hall: [talk] } }] };
  const content = Buffer.from(JSON.stringify({ schedule: { base_url: `${site.url}/ports/`, conference } }));
  return forum.organiser.call('POST /import/agenda', { file: { name: 'schedule.json', content } });
}
async function stored(forum: TestForum) {
  const [{ id }] = (await forum.organiser.call('GET /sessions')) as any;
  return forum.organiser.call('GET /sessions/:id', { params: { id } });
}

it('adds links without "Changed" or a push, and keeps those added or removed by hand', async () => {
  const forum = await ownForum({ push: true, now: '2027-05-04T06:00:00Z' });
  await load(forum, {});
  const [before, fan] = [await stored(forum), await forum.addPerson()];
  await star(fan, before);
  const links = [
    { url: 'https://example.org/a', title: 'Stream processing' },
    { url: 'javascript:alert(1)' },
  ];
  const attachments = [{ url: '/media/deck.pdf', title: 'Slides' }];
  expect(await load(forum, { links, attachments })).toMatchObject({ changed: 1, handEdits: [] });
  const deck = { kind: 'slides', title: 'Slides', url: `${site.url}/media/deck.pdf` };
  const page = { kind: 'web', ...links[0] };
  expect(await stored(forum)).toEqual({ ...before, links: [deck, page] });
  expect(await forum.pushesTo(fan)).toEqual([]);
  expect(await load(forum, { links, attachments })).toMatchObject({ unchanged: 1 });

  const params = { id: before.id };
  const own = { kind: 'paper', title: '', url: 'https://example.org/own' } as const;
  await forum.organiser.call('PUT /sessions/:id/links', { params, body: own });
  await forum.organiser.call('DELETE /sessions/:id/links', { params, query: { url: deck.url } });
  const video = { url: 'https://example.org/v.mp4', title: 'Video recording (mp4)' };
  expect(await load(forum, { links: [video], attachments })).toMatchObject({ handEdits: [] });
  expect((await stored(forum)).links).toEqual([own, { kind: 'recording', ...video }]);
});

it("gives a session the own type that the file's word names, also once that is renamed", async () => {
  const forum = await ownForum();
  const { id } = await forum.organiser.call('POST /session-types', {
    body: { name: 'Plenary', basedOn: 'keynote' },
  });
  await load(forum, { type: 'plenary' });
  await forum.organiser.call('PATCH /session-types/:id', { params: { id }, body: { name: 'Assembly' } });
  expect(await load(forum, { type: 'plenary' })).toMatchObject({ unchanged: 1 });
  expect(await stored(forum)).toMatchObject({ type: 'keynote', typeName: 'Assembly' });
});

it('fetches and re-encodes a portrait once, follows a new address, and keeps a choice made by hand', async () => {
  const forum = await ownForum({ env: { FETCH_HOSTS: site.host } });
  site.reply = (response, request, url) =>
    replyWith(url.pathname === '/broken' ? '<html>' : PICTURE.content)(response, request, url);
  async function ada(avatar: string) {
    await load(forum, { persons: [{ guid: 'a', name: 'Ada', avatar }] });
    await forum.ctx.outbox.flush();
    return (await forum.organiser.call('GET /speakers'))[0]!;
  }

  expect((await ada('/broken')).photoUrl).toBeNull();
  const { id, photoUrl } = await ada('/one.png');
  const image = await forum.organiser.try('GET /images/:id', { params: { id: photoUrl!.split('/').at(-1) } });
  expect(image.body.toString('latin1', 8, 12)).toBe('WEBP');
  expect((await ada('/one.png')).photoUrl).toBe(photoUrl);
  expect((await ada('/two.png')).photoUrl).not.toBe(photoUrl);
  await forum.organiser.call('DELETE /speakers/:id/photo', { params: { id } });
  expect((await ada('/three.png')).photoUrl).toBeNull();
  expect(site.requests.map(({ url }) => url.pathname)).toEqual(['/broken', '/one.png', '/two.png']);
});

it("allows a test's forum no portrait from a public host", async () => {
  const { settings } = (await ownForum()).ctx;
  const address = new URL('https://example.org/ada.png');
  expect(() => portraitRule(settings).requireUrl(address)).toThrow();
  expect(() => portraitRule({ ...settings, fetchPortraits: 'all' }).requireUrl(address)).not.toThrow();
});
