import { describe, expect, it } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';

const inLanguage = (tag: string) => ({ headers: { 'accept-language': tag } });

describe("answers in the caller's language", () => {
  const forum = useForum();

  it.each([
    ['*', 'Sign in to go on.'],
    ['ja', 'Sign in to go on.'],
    ['fr-CA', 'Connectez-vous pour continuer.'],
    ['ja, fr;q=0.2, zh-CN;q=0.8', '请登录后继续。'],
    ['de;q=0, es;q=0.1', 'Inicie sesión para continuar.'],
  ])('words a refusal for %s', async (header, message) => {
    const { body } = await forum.nobody.try('GET /me', inLanguage(header));
    expect(body).toEqual({ error: 'unauthorized', message });
  });

  it('words the errors of fields, and an unknown address', async () => {
    const { body } = await forum.organiser.try('POST /sessions', {
      body: { title: ' ' },
      ...inLanguage('de'),
    });
    expect(body.fields).toMatchObject({
      title: 'Füllen Sie dieses Feld aus.',
      start: 'Diese Angabe ist erforderlich.',
    });
    const unknown = await fetch(`${forum.nobody.url}/api/nothing`, inLanguage('zh'));
    expect([unknown.status, await unknown.json()]).toEqual([
      404,
      { error: 'not_found', message: '此地址不存在或已被移除。' },
    ]);
  });

  it("words a socket's refusals for its handshake", async () => {
    const socket = await forum.organiser.connect({ auth: { token: forum.organiser.token, locale: 'es' } });
    expect(await socket.emitWithAck('nothing', {})).toEqual({
      error: 'invalid',
      message: 'Ese evento no existe.',
    });
    await expect(forum.nobody.connect({ extraHeaders: inLanguage('fr').headers })).rejects.toMatchObject({
      data: { error: 'unauthorized', message: 'Connectez-vous pour continuer.' },
    });
  });

  it('words and searches the log for its reader, and keeps entries that have no usable phrase', async () => {
    await forum.organiser.call('POST /desk/people', { body: { email: 'ada@example.org', name: 'Ada' } });
    const old = { actorEmail: 'old@example.org', action: 'person.removed' };
    const rows = [
      { ...old, id: 'a', at: 2, detail: 'Removed bo@example.org.' },
      { ...old, id: 'b', at: 1, detail: 'Removed cy@example.org.', phrase: '{"key":"log.gone"}' },
    ];
    await forum.ctx.write((tx) => tx.insertInto('auditLog').values(rows).execute());
    const find = async (q: string, tag: string) =>
      (await forum.organiser.call('GET /log', { query: { q }, ...inLanguage(tag) })).items.map(
        ({ detail }) => detail,
      );

    expect(await find('AJOUTÉ', 'fr')).toEqual(['A ajouté ada@example.org comme participant.']);
    expect(await find('ada@', 'en')).toEqual(['Added ada@example.org as participant.']);
    expect(await find('ajouté', 'en')).toEqual([]);
    expect(await find('old@', 'fr')).toEqual(['Removed bo@example.org.', 'Removed cy@example.org.']);
  });

  it('words the heads of an export', async () => {
    const file = await forum.organiser.call('GET /exports', {
      query: { name: 'ratings' },
      ...inLanguage('de'),
    });
    expect(String(file)).toMatch(/Beginn .*Sterne.*Kommentar/);
  });
});
