import { expect, test } from 'vitest';
import { MAY_FORUM } from '../../../../test/support/programmes';
import { ownForum } from '../../../../test/support/use-forum';

const TALK = { type: 'talk', start: '2027-05-04T08:00:00Z', end: '2027-05-04T09:00:00Z' } as const;

async function forumIn(...locales: string[]) {
  const { organiser } = await ownForum({ forum: MAY_FORUM });
  await organiser.call('PATCH /forum', { body: { locales } });
  return organiser;
}

test('a track is translated once, long text stays out of lists, and a translation is no change', async () => {
  const organiser = await forumIn('en', 'fr');
  const add = (title) => organiser.call('POST /sessions', { body: { ...TALK, title, track: 'Water' } });
  const [tides, dikes] = [await add('Tides'), await add('Dikes')];
  expect(tides).not.toHaveProperty('translations');

  const translations = { fr: { title: 'Marées', track: 'Eau', description: 'Flux' } };
  const saved = await organiser.call('PATCH /sessions/:id', { params: tides, body: { translations } });
  expect(saved).toEqual({ ...tides, translations });
  const listed = new Map((await organiser.call('GET /sessions')).map((row) => [row.id, row.translations]));
  expect(listed.get(tides.id)).toEqual({ fr: { title: 'Marées', track: 'Eau' } });
  expect(listed.get(dikes.id)).toEqual({ fr: { track: 'Eau' } });
  expect((await organiser.call('GET /sync', { query: { sessionTexts: '' } })).sessionTexts.rows).toEqual([
    { id: tides.id, description: '', translations: { fr: { description: 'Flux' } } },
  ]);

  const swap = { body: { locales: ['fr', 'en'] } };
  expect(await organiser.refusal('PATCH /forum', swap)).toEqual([409, 'first_language_in_use']);
  await organiser.call('PATCH /sessions/:id', { params: tides, body: { translations: { fr: null } } });
  expect((await organiser.call('PATCH /forum', swap)).locales).toEqual(['fr', 'en']);
});

test('translators clash only on the same text of the same language', async () => {
  const organiser = await forumIn('en', 'fr', 'de');
  const params = await organiser.call('POST /essentials', { body: { title: 'Food', body: 'At noon' } });
  const send = (translations) =>
    organiser.try('PATCH /essentials/:id', { params, body: { translations, base: { translations: {} } } });
  await send({ fr: { title: 'Repas' } });
  const all = { de: { title: 'Essen' }, fr: { title: 'Repas', body: 'À midi' } };
  expect((await send({ de: all.de, fr: { body: 'À midi' } })).body.translations).toEqual(all);
  expect(await send({ fr: { title: 'Déjeuner' } })).toMatchObject({
    status: 409,
    body: { current: { translations: all } },
  });
  expect((await send({ fr: { colour: 'Bleu' } })).status).toBe(400);
});

test('the translation of a poll’s option follows it', async () => {
  const organiser = await forumIn('en', 'fr');
  const { id: sessionId } = await organiser.call('POST /sessions', { body: { ...TALK, title: 'Tides' } });
  const [yes, no, maybe] = ['Yes', 'No', 'Maybe'].map((text) => ({ text }));
  const translations = { fr: { question: 'Alors ?', option1: 'Oui', option2: 'Non', option3: 'Peut-être' } };
  const params = await organiser.call('POST /polls', {
    body: { sessionId, question: 'Well?', options: [yes, no, maybe], translations },
  });
  const poll = await organiser.call('PATCH /polls/:id', { params, body: { options: [maybe, yes] } });
  expect(poll.translations).toEqual({ fr: { question: 'Alors ?', option1: 'Peut-être', option2: 'Oui' } });
});

test('an import reads translated columns, and a later one keeps what was translated by hand', async () => {
  const organiser = await forumIn('en', 'fr');
  const send = (title: string, room: string) => {
    const content = `ID,Title (fr),Title,Start,End,Room,Room (fr),Speaker,Bio (fr)
      1,${title},Tides,2027-05-04 10:00,2027-05-04 11:00,Hall,${room},Li Wei,Ingénieure`;
    return organiser.call('POST /import/agenda', { file: { name: 'agenda.csv', content } });
  };
  const first = async (path) => (await organiser.call(path))[0];
  await send('Marées', 'Salle');
  const session = await first('GET /sessions');
  expect(session).toMatchObject({ title: 'Tides', translations: { fr: { title: 'Marées' } } });
  const speaker = await organiser.call('GET /speakers/:id', { params: await first('GET /speakers') });
  expect(speaker.translations).toEqual({ fr: { bio: 'Ingénieure' } });

  const translations = { fr: { title: 'Les marées' } };
  await organiser.call('PATCH /sessions/:id', { params: session, body: { translations } });
  expect(await send('Marées', 'Salle')).toMatchObject({ changed: 0, handEdits: [] });
  expect(await send('Marée', 'Aula')).toMatchObject({
    changed: 1,
    handEdits: [{ field: 'Title (fr)', byHand: 'Les marées', inFile: 'Marée', replaced: false }],
  });
  expect((await first('GET /sessions')).translations).toEqual(translations);
  expect((await first('GET /rooms')).translations).toEqual({ fr: { name: 'Aula' } });
});

test('pretalx’s multilingual fields are read in the forum’s languages', async () => {
  const organiser = await forumIn('de', 'en');
  const content = JSON.stringify({
    talks: [{ ...TALK, code: 'A', title: { en: 'Tides', de: 'Gezeiten', fr: 'Marées' }, track: 1 }],
    tracks: [{ id: 1, name: { en: 'Water', de: 'Wasser' } }],
    rooms: [],
  });
  await organiser.call('POST /import/agenda', { file: { name: 'widget.json', content } });
  const [{ title, track, translations }] = await organiser.call('GET /sessions');
  expect([title, track, translations]).toEqual([
    'Gezeiten',
    'Wasser',
    { en: { title: 'Tides', track: 'Water' } },
  ]);
});
