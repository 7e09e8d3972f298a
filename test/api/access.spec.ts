import { beforeAll, describe, expect, it } from 'vitest';
import { clientEvents, contract } from '@core/types/contract';
import type { Access } from '@core/types/endpoint';
import { STAGE_NAMESPACE } from '@core/types/limits/live';
import { product } from '../../server/src/routes';
import type { Client, Input } from '../support/client';
import type { TestForum } from '../support/forum';
import { Scene, SCENE_TIME } from '../support/scene';
import { ownForum, useForum } from '../support/use-forum';
import { type CallName, ENDS_SIGN_IN, isEvent, VALID_CALLS } from '../support/valid-calls';
import { programmeCalls } from '../support/programme-calls';

async function assemble(forum: TestForum) {
  const scene = await Scene.create(forum);
  const speakerOf = async (sessionId: string) => {
    const person = await scene.person({ role: 'speaker' });
    const { id } = await scene.add('POST /speakers', { name: person.displayName, email: person.email });
    await scene.host.call('PATCH /sessions/:id', { params: { id: sessionId }, body: { speakerIds: [id] } });
    return person;
  };
  /** An organiser, whose token the server has seen, loses it. */
  const ousted = async (key: 'PUT /desk/people/:id/suspension' | 'DELETE /desk/people/:id') => {
    const person = await scene.person({ role: 'organiser' });
    await person.call('GET /me');
    await scene.host.call(key, { params: { id: person.id } });
    return person;
  };
  const elsewhere = (await scene.session()).id;
  const stageLink = await scene.host.call('POST /live/:sessionId/stage-links', {
    params: { sessionId: scene.sessionId },
  });
  const outsiders = {
    nobody: forum.nobody,
    'stage screen': forum.client(stageLink.token),
    suspended: await ousted('PUT /desk/people/:id/suspension'),
    removed: await ousted('DELETE /desk/people/:id'),
  };
  const insiders = {
    participant: await scene.person(),
    partner: await scene.person({ role: 'partner' }),
    'door volunteer': await scene.person({ doorVolunteer: true }),
    'speaker of another session': await speakerOf(elsewhere),
    'moderator of another session': await scene.moderatorOf(elsewhere),
    speaker: await speakerOf(scene.sessionId),
    moderator: scene.moderator,
    organiser: await scene.person({ role: 'organiser' }),
    owner: scene.owner,
  };
  return { scene, outsiders, insiders };
}

type Cast = Awaited<ReturnType<typeof assemble>>;

/** Levels that are not named here let every signed-in person through. */
const ONLY: Partial<Record<Access, (keyof Cast['insiders'])[]>> = {
  owner: ['owner'],
  moderator: ['speaker', 'moderator', 'organiser'],
  desk: ['door volunteer', 'organiser'],
  organiser: ['organiser'],
};

/** A session's links and files belong to its speakers and to the organisers. */
const OWNER_OR_ORGANISER = Object.keys(programmeCalls.owner);

/** `ok`, or the refusal's status and code. */
async function attempt(caller: Client, name: CallName, input: Input) {
  if (!isEvent(name)) {
    const { status, body } = await caller.try(name, input);
    return status < 300 ? 'ok' : `${status} ${body.error}`;
  }
  const socket = await caller.connect().catch(({ data }) => data as { error: string });
  const { error } = 'error' in socket ? socket : await socket.emitWithAck(name, input.body);
  caller.disconnect();
  return error ? `${error === 'unauthorized' ? 401 : 403} ${error}` : 'ok';
}

it('has a case and one handler for every endpoint and event, and agrees with the contract on access', () => {
  const declared = Object.entries({ ...contract, ...clientEvents }).map(([name, { access }]) => [
    name,
    access,
  ]);
  const handled = product.features.flatMap(({ routes, socketEvents }) =>
    Object.keys({ ...routes, ...socketEvents }),
  );
  expect(VALID_CALLS.map(({ name, access }) => [name, access]).sort()).toEqual(declared.sort());
  expect(handled.sort()).toEqual(declared.map(([name]) => name).sort());
});

describe('access', () => {
  const forum = useForum({ now: SCENE_TIME });
  let shared: Cast;
  beforeAll(async () => void (shared = await assemble(forum)));

  const withToken = VALID_CALLS.filter(({ access }) => access !== 'public' && access !== 'link');

  it.each(withToken)('$name is for: $access', async ({ name, access, prepare }) => {
    const { scene, outsiders, insiders } = ENDS_SIGN_IN.includes(name)
      ? await assemble(await ownForum({ now: SCENE_TIME }))
      : shared;
    const everyone = Object.keys(insiders) as (keyof typeof insiders)[];
    const allowed: typeof everyone = OWNER_OR_ORGANISER.includes(name)
      ? ['owner', 'organiser']
      : (ONLY[access] ?? everyone);
    let input: Input | null = await prepare(scene, insiders[allowed[0]!]);

    for (const [who, caller] of Object.entries(outsiders)) {
      expect(await attempt(caller, name, input), who).toBe('401 unauthorized');
    }
    // Someone else's object may also pass for one that does not exist.
    const refusal = access === 'owner' ? /^(403 forbidden|404 not_found)$/ : /^403 forbidden$/;
    for (const who of everyone.filter((other) => !allowed.includes(other))) {
      expect(await attempt(insiders[who], name, input), who).toMatch(refusal);
    }
    // The first gets the very input that was refused, which shows that it was valid and its object untouched.
    for (const who of allowed) {
      const caller = insiders[who];
      expect(await attempt(caller, name, input ?? (await prepare(scene, caller))), who).toBe('ok');
      input = null;
    }
  });

  it.each(VALID_CALLS.filter(({ access }) => access === 'public'))(
    '$name is for anyone, whatever token they send',
    async ({ name, prepare }) => {
      const { scene, outsiders, insiders } = shared;
      for (const [who, caller] of Object.entries({ ...outsiders, ...insiders })) {
        expect(await attempt(caller, name, await prepare(scene, scene.owner)), who).toBe('ok');
      }
    },
  );

  it.each(VALID_CALLS.filter(({ access }) => access === 'link'))(
    '$name takes its secret, and no role in its place',
    async ({ name, prepare }) => {
      const place = name === 'POST /setup' ? await ownForum({ forum: null }) : forum;
      const { scene, outsiders, insiders } = shared;
      const input = await prepare(place === forum ? scene : new Scene(place), scene.owner);
      const guess = {
        params: { id: 'x'.repeat(32), secret: 'x'.repeat(43) },
        body: input.body && { ...input.body, token: 'x'.repeat(43) },
      };
      for (const [who, { token }] of Object.entries({ ...outsiders, ...insiders })) {
        expect(await attempt(place.client(token), name, guess), who).toMatch(/^40[034] (?!invalid$)/);
      }
      expect(await attempt(place.nobody, name, input)).toBe('ok');
    },
  );

  it('lets a stage link onto the stage, and no access token', async () => {
    const { 'stage screen': screen, ...others } = { ...shared.outsiders, ...shared.insiders };
    for (const caller of Object.values(others)) {
      await expect(caller.connect({ namespace: STAGE_NAMESPACE })).rejects.toThrow('unauthorized');
    }
    expect((await screen.connect({ namespace: STAGE_NAMESPACE })).connected).toBe(true);
  });
});
