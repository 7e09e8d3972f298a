import { describe, expect, it } from 'vitest';
import { type Restriction, searchAnswers, searchDeliveries, SecretScene } from '../support/leaks';
import { SCENE_TIME } from '../support/scene';
import { ownForum } from '../support/use-forum';

const RESTRICTIONS: Record<string, Restriction> = {
  'a held-back programme': {
    apply: ({ host }) => host.call('PATCH /forum', { body: { agendaPublished: false } }),
    lift: ({ host }) => host.call('PATCH /forum', { body: { agendaPublished: true } }),
    hidesFromModerator: true,
  },
};

const newScene = async () => SecretScene.create(await ownForum({ now: SCENE_TIME, push: true }));

describe.each(Object.entries(RESTRICTIONS))('%s', (_name, restriction) => {
  it('is in no answer or calendar of an outsider', async () => {
    const { leaked, shown } = await searchAnswers(await newScene(), restriction);
    expect(leaked).toEqual([]);
    expect(shown).toEqual(
      expect.arrayContaining([
        ...['GET /sessions', 'GET /sessions/:id', 'GET /speakers', 'GET /speakers/:id', 'GET /sync'],
        ...['GET /lost-bookmarks', 'GET /me/export', 'GET /me/calendar', 'GET /calendars/:secret/my-day.ics'],
        ...['GET /live/:sessionId', 'GET /messages', 'GET /polls/:id', 'GET /questions'],
        ...['PUT /polls/:id/vote', 'PUT /questions/:id/upvote'],
      ]),
    );
  });

  it('is in no event, push or mail to an outsider, and not on a stage screen', async () => {
    expect(await searchDeliveries(await newScene(), restriction)).toEqual([]);
  });
});

it('finds the secret in events, pushes and on the stage when nothing is hidden', async () => {
  expect(await searchDeliveries(await newScene(), null)).toEqual(
    expect.arrayContaining(['session:changed', 'chat:message', 'push', 'web push', 'stage']),
  );
});
