import { expect, it } from 'vitest';
import { contract } from '@core/types/contract';
import { Refusal } from '@core/types/errors';
import { within } from '../../server/src/lib/concurrency/within';
import { readParticipantUpload } from '../../server/src/utils/registration/read-participant-list';
import { readText } from '../support/programmes';
import { Scene } from '../support/scene';
import { VALID_CALLS } from '../support/valid-calls';
import { Dice } from './support/dice';
import { DATABASES, fuzzedForum } from './support/fuzzed-forum';
import { mutateFile } from './support/mutate';
import { IMAGES, LISTS, PROGRAMMES } from './support/sound-files';

const READINGS = 100 * Number(process.env['FUZZ_ROUNDS'] ?? 4);
const UNSTORABLE = /\\u0000|\\ud[89a-f]/;

// An upload starts a worker, so most mutations go straight to the readers.
it.each([...PROGRAMMES, ...LISTS])('reads or refuses every mutation of $name', async (sound) => {
  const read = (bytes: Uint8Array) =>
    LISTS.includes(sound) ? readParticipantUpload({ bytes, remembered: [] }) : readText(bytes);
  const dice = new Dice(sound.content.length);
  let accepted = 0;
  for (let count = 0; count < READINGS; count++) {
    const { content } = mutateFile(dice, sound);
    const shown = Buffer.from(content)
      .toString()
      .replace(/x{99,}/g, 'x…');
    const result: any = await Promise.resolve(content)
      .then(read)
      .catch((error) => error);
    if (result instanceof Refusal) continue;
    expect(result instanceof Error && result.stack, shown).toBe(false);
    // PostgreSQL stores neither NUL nor half a surrogate pair.
    const stored = JSON.stringify(result.people ?? { ...result, problems: [] }).replaceAll('\\\\', '');
    expect(stored, shown).not.toMatch(UNSTORABLE);
    accepted++;
  }
  expect(accepted).toBeGreaterThan(READINGS / 10);
});

it.each(DATABASES)('takes or refuses mutated files at every upload, on %s', async (database) => {
  const { forum, backgroundFaults } = await fuzzedForum(database);
  const scene = await Scene.create(forum);
  const dice = new Dice(DATABASES.indexOf(database));
  const uploads = VALID_CALLS.filter(({ name }) => 'upload' in (contract[name as 'GET /me'] ?? {}));
  for (const { name, prepare } of uploads) {
    const files = { 'POST /import/agenda': PROGRAMMES, 'POST /import/participants': LISTS }[name as string];
    const valid = { ...(await prepare(scene, scene.host)), query: { confirm: true } };
    const send = (file: (typeof IMAGES)[number]) =>
      within(60_000, scene.host.try(name as 'GET /me', { ...valid, file }));
    for (const sound of files ?? (name === 'PUT /me/photo' ? IMAGES : dice.shuffled(IMAGES).slice(0, 3))) {
      if (files || name === 'PUT /me/photo') expect((await send(sound)).status, sound.name).toBe(200);
      for (let count = 0; count < (files ? 2 : 1); count++) {
        const { status, body } = await send(mutateFile(dice, sound));
        expect(status, `${name} ${sound.name}: ${body.message}`).toBeLessThan(500);
      }
    }
  }
  for (const key of ['GET /sessions', 'GET /speakers', 'GET /desk/people', 'GET /overview'] as const) {
    await scene.host.call(key);
  }
  expect(await backgroundFaults()).toEqual([]);
});
