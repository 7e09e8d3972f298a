import { describe, expect, it } from 'vitest';
import { type Restriction, searchAnswers, searchDeliveries, SecretScene } from '../support/leaks';
import { GroupScene } from '../support/group-scene';
import { SCENE_TIME } from '../support/scene';
import { ownForum } from '../support/use-forum';

const RESTRICTIONS: Record<string, Restriction> = {
  'a held-back programme': {
    apply: ({ host }) => host.call('PATCH /forum', { body: { agendaPublished: false } }),
    lift: ({ host }) => host.call('PATCH /forum', { body: { agendaPublished: true } }),
    hidesFromModerator: true,
  },
};

/** The calls that give the secret to someone who may see it. */
const SHOWN = [
  ...['GET /sessions', 'GET /sessions/:id', 'GET /speakers', 'GET /speakers/:id', 'GET /sync'],
  ...['GET /lost-bookmarks', 'GET /me/export', 'GET /me/calendar', 'GET /calendars/:secret/my-day.ics'],
  ...['GET /live/:sessionId', 'GET /messages', 'GET /polls/:id', 'GET /questions'],
  ...['PUT /polls/:id/vote', 'PUT /questions/:id/upvote'],
];

const newScene = async () => SecretScene.create(await ownForum({ now: SCENE_TIME, push: true }));

describe.each(Object.entries(RESTRICTIONS))('%s', (_name, restriction) => {
  it('is in no answer or calendar of an outsider', async () => {
    const { leaked, shown } = await searchAnswers(await newScene(), restriction);
    expect(leaked).toEqual([]);
    expect(shown).toEqual(expect.arrayContaining(SHOWN));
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

const newGroupScene = async () => GroupScene.open(await ownForum({ now: SCENE_TIME, push: true }));

const FORMER_MEMBER: Restriction = {
  apply: (scene) => (scene as GroupScene).setMember(false),
  lift: (scene) => (scene as GroupScene).setMember(true),
  hidesFromModerator: false,
};
const OUTSIDER: Restriction = {
  ...{ apply: async () => undefined, lift: async () => undefined, hidesFromModerator: true },
  stranger: (scene) => (scene as GroupScene).memberOfAnotherGroup(),
};
const REGROUPED: Restriction = {
  ...FORMER_MEMBER,
  apply: (scene) => (scene as GroupScene).giveSessionsToAnotherGroup(),
};

// On PostgreSQL the organiser works on one node, and the others and the stage screen are on another.
describe('what is for one group', () => {
  it.each([
    ['a former member', FORMER_MEMBER],
    ['a member of another group', OUTSIDER],
  ])(
    'is in no answer or calendar of %s',
    async (_who, restriction) => {
      const { leaked, shown } = await searchAnswers(await newGroupScene(), restriction);
      // A calendar's address is its owner's credential, so whoever holds it reads as that member.
      expect(leaked).toEqual(restriction.stranger ? ['GET /calendars/:secret/my-day.ics'] : []);
      expect(shown).toEqual(
        expect.arrayContaining([
          ...SHOWN,
          ...['GET /announcements', 'GET /announcements/:id', 'GET /essentials'],
        ]),
      );
    },
    60_000,
  );

  it.each([
    ['left the group', FORMER_MEMBER],
    ['is in the group that it was for', REGROUPED],
  ])(
    'is in no event, push or mail to someone who %s, and not on a stage screen',
    async (_who, restriction) => {
      expect(await searchDeliveries(await newGroupScene(), restriction)).toEqual([]);
    },
  );

  it('reaches a member by every way, and still no stage screen', async () => {
    const ways = await searchDeliveries(await newGroupScene(), null);
    expect(ways).toEqual(
      expect.arrayContaining([
        'session:changed',
        'chat:message',
        'announcement:new',
        'push',
        'web push',
        'mail',
      ]),
    );
    expect(ways).not.toContain('stage');
  });
});
