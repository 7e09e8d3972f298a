import { describe, expect, it } from 'vitest';
import type { Client } from '../../../../test/support/client';
import { ORGANISER } from '../../../../test/support/forum';
import { signInParts } from '../../../../test/support/smtp';
import { ownForum, useForum } from '../../../../test/support/use-forum';

const at = ({ id }: { id: string }, body?: object) => ({ params: { id }, body });

describe('the help desk', () => {
  const forum = useForum();
  const add = (body: object, by: Client = forum.organiser) => by.call('POST /desk/people', { body });
  const find = async (q: string, by: Client = forum.organiser, more = {}) =>
    (await by.call('GET /desk/people', { query: { q, ...more } })).items.map(({ email }: any) => email);
  const spend = async ({ link }: { link: string }) =>
    forum.client(
      (await forum.nobody.call('POST /auth/verify', { body: { token: link.split('=')[1] } })).accessToken,
    );

  it('finds people without accents, in any order, by their own name too, and in pages', async () => {
    await add({ email: 'soren@example.org', name: 'Søren Ødegård', organisation: '100% Fjord' });
    expect(await find('odegard SOREN')).toEqual(['soren@example.org']);
    expect(await find('%')).toEqual(['soren@example.org']);
    expect(await find('ren@exam')).toEqual(['soren@example.org']);
    expect(await find('', forum.organiser, { filter: 'not-signed-in' })).toEqual(['soren@example.org']);

    await (await forum.signIn('soren@example.org')).call('PATCH /me', { body: { displayName: 'Sunny' } });
    expect([await find('sunny'), await find('søren')]).toEqual([
      ['soren@example.org'],
      ['soren@example.org'],
    ]);

    await forum.addPeople(60, () => ({ organisation: 'Crowd' }));
    const first = await forum.organiser.call('GET /desk/people', { query: { q: 'crowd' } });
    const rest = await find('crowd', forum.organiser, { offset: first.next });
    expect(new Set([...first.items.map(({ email }: any) => email), ...rest]).size).toBe(60);
  });

  it('signs a walk-in in once, tells them by mail without the secret, and logs it', async () => {
    const guest = await add({ email: 'Walk.In@example.org', name: 'Wal Kin' });
    expect(await forum.organiser.refusal('POST /desk/people', { body: { email: guest.email } })).toEqual([
      409,
      'already_registered',
    ]);
    const pass = await forum.organiser.call('POST /desk/people/:id/sign-in', at(guest));
    expect(await (await spend(pass)).call('GET /me')).toMatchObject({
      email: 'walk.in@example.org',
      displayName: 'Wal Kin',
    });
    await expect(spend(pass)).rejects.toThrow('invalid_link');

    const mail = await forum.mail.next(guest.email);
    expect(mail.subject).toContain('signed in at the help desk');
    expect(mail.text).not.toMatch(/token=|\d{8}/);
    const { items } = await forum.organiser.call('GET /log', { query: { q: 'WALK.IN' } });
    expect(items.map(({ action }: any) => action).sort()).toEqual(['person.added', 'person.signed-in']);
  });

  it('keeps the account when an address is corrected, and ends its tokens, sockets, links and pushes', async () => {
    const person = await forum.addPerson();
    const [socket, { pushAlias }] = [await person.connect(), await person.call('GET /me')];
    await forum.nobody.call('POST /auth/link', { body: { email: person.email } });
    const { token } = signInParts((await forum.mail.next(person.email)).text);
    expect(await forum.organiser.refusal('PATCH /desk/people/:id', at(person, { email: ORGANISER }))).toEqual(
      [409, 'already_registered'],
    );

    await forum.organiser.call('PATCH /desk/people/:id', at(person, { email: 'right@example.org' }));
    expect(await person.refusal('GET /me')).toEqual([401, 'unauthorized']);
    expect(await forum.nobody.refusal('POST /auth/verify', { body: { token } })).toEqual([
      400,
      'invalid_link',
    ]);
    await expect.poll(() => socket.connected).toBe(false);
    expect((await forum.mail.next(person.email)).text).not.toContain('right@example.org');
    expect((await forum.mail.next('right@example.org')).subject).toContain('address changed');
    const me = await (await forum.signIn('right@example.org')).call('GET /me');
    expect([me.id, me.pushAlias === pushAlias]).toEqual([person.id, false]);
  });

  it('keeps a suspension through a new address and a removal, until it is lifted', async () => {
    const person = await forum.addPerson();
    const socket = await person.connect();
    const asks = (email: string) => forum.nobody.refusal('POST /auth/link', { body: { email } });
    await forum.organiser.call('PUT /desk/people/:id/suspension', at(person, { reason: 'Shouting' }));
    await expect.poll(() => socket.connected).toBe(false);
    await forum.organiser.call('PATCH /desk/people/:id', at(person, { email: 'moved@example.org' }));
    expect(await asks('moved@example.org')).toEqual([403, 'suspended']);

    await forum.organiser.call('DELETE /desk/people/:id', at(person));
    expect(await asks('moved@example.org')).toEqual([403, 'not_registered']);
    const again = await add({ email: 'moved@example.org' });
    expect(again).toMatchObject({ suspended: true, signedIn: false });
    await forum.organiser.call('DELETE /desk/people/:id/suspension', at(again));
    expect((await asks('moved@example.org'))[0]).toBe(202);
    expect(await person.refusal('GET /me')).toEqual([401, 'unauthorized']);
  });

  it('lets door volunteers find, add and sign in, and do nothing else', async () => {
    const [volunteer, colleague] = await forum.addPeople(2, () => ({ doorVolunteer: true }));
    const guest = await add({ email: 'private@example.org', name: 'Greta Door' }, volunteer);
    expect(await find('greta', volunteer)).toEqual(['pr•••@example.org']);
    expect([await find('', volunteer), await find('priva', volunteer)]).toEqual([[], []]);
    expect(await find('private@example.org', volunteer)).toHaveLength(1);
    expect(JSON.stringify(volunteer!.answers)).not.toContain('private@');

    const refused = await Promise.all([
      volunteer!.refusal('POST /desk/people', { body: { email: 'boss@example.org', role: 'organiser' } }),
      volunteer!.refusal('POST /desk/people/:id/sign-in', at(forum.organiser)),
      volunteer!.refusal('POST /desk/people/:id/sign-in', at(colleague!)),
      volunteer!.refusal('PATCH /desk/people/:id', at(guest, { role: 'speaker' })),
      volunteer!.refusal('PUT /desk/people/:id/suspension', at(guest, {})),
      volunteer!.refusal('DELETE /desk/people/:id', at(guest)),
      volunteer!.refusal('GET /log'),
      forum.organiser.refusal('POST /desk/people/:id/sign-in', at(forum.organiser)),
      (await forum.addPerson()).refusal('GET /desk/people'),
    ]);
    expect(new Set(refused.map(([status]) => status))).toEqual(new Set([403]));
  });

  it('gives a volunteer no power through a sign-in that they kept', async () => {
    const volunteer = await forum.addPerson({ doorVolunteer: true });
    const guest = await add({ email: 'future-chair@example.org' }, volunteer);
    const kept = await spend(await volunteer.call('POST /desk/people/:id/sign-in', at(guest)));
    const unspent = await volunteer.call('POST /desk/people/:id/sign-in', at(guest));
    await forum.organiser.call('PATCH /desk/people/:id', at(guest, { role: 'organiser' }));
    expect(await kept.refusal('GET /participants')).toEqual([401, 'unauthorized']);
    await expect(spend(unspent)).rejects.toThrow('invalid_link');
  });

  it('keeps volunteers away from moderators, present and future', async () => {
    const volunteer = await forum.addPerson({ doorVolunteer: true });
    const guest = await add({ email: 'future-moderator@example.org' }, volunteer);
    const kept = await spend(await volunteer.call('POST /desk/people/:id/sign-in', at(guest)));
    await forum.organiser.call('POST /moderators', {
      body: { email: 'future-moderator@example.org', track: 'Ports' },
    });
    expect(await kept.refusal('GET /me')).toEqual([401, 'unauthorized']);
    expect(await volunteer.refusal('POST /desk/people/:id/sign-in', at(guest))).toEqual([403, 'forbidden']);
  });

  it('pages through the log without losing an entry', async () => {
    await Promise.all(Array.from({ length: 55 }, (_, index) => add({ email: `paged${index}@example.org` })));
    const first = await forum.organiser.call('GET /log', { query: { q: 'paged' } });
    const rest = await forum.organiser.call('GET /log', { query: { q: 'paged', before: first.next } });
    expect([new Set([...first.items, ...rest.items].map(({ id }) => id)).size, rest.next]).toEqual([
      55,
      null,
    ]);
  });
});

describe('the last organiser', () => {
  it('is kept, also when all of them step down, suspend and remove themselves at once', async () => {
    const forum = await ownForum();
    const ways = [
      (who: Client & { id: string }) =>
        who.refusal('PATCH /desk/people/:id', at(who, { role: 'participant' })),
      (who: Client & { id: string }) => who.refusal('PUT /desk/people/:id/suspension', at(who, {})),
      (who: Client & { id: string }) => who.refusal('DELETE /desk/people/:id', at(who)),
    ];
    for (const way of ways) expect(await way(forum.organiser)).toEqual([409, 'last_organiser']);

    const organisers = [forum.organiser, ...(await forum.addPeople(11, () => ({ role: 'organiser' })))];
    const outcomes = await Promise.all(organisers.map((who, index) => ways[index % 3]!(who)));
    expect(outcomes.filter(([status]) => status >= 400)).toEqual([[409, 'last_organiser']]);
  });
});
