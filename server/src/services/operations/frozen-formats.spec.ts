import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { FROZEN_FORMATS, readLastingFacts } from '../../../../test/support/frozen-formats';
import { emptyPlace } from '../../../../test/support/temporary';
import { onPostgres, ownForum } from '../../../../test/support/use-forum';
import { product } from '../../routes';
import { readSettings } from '../../utils/operations/read-settings';
import { restore } from './restore.service';

const releases = existsSync(FROZEN_FORMATS) ? readdirSync(FROZEN_FORMATS) : [];
if (releases.length === 0) test.skip('no release is frozen yet: run scripts/freeze-format.ts');

// A failure here is mended by a new migration, never by freezing a published release again.
describe.each(releases)('the data of release %s', (release) => {
  const file = (name: string) => join(FROZEN_FORMATS, release, name);

  async function expectToOpen(env: Record<string, string>) {
    const { now, token, facts } = JSON.parse(readFileSync(file('expected.json'), 'utf8'));
    const person = (await ownForum({ forum: null, env, now })).client(token);
    expect(await readLastingFacts(person)).toEqual(facts);
    expect(await person.call('PATCH /me', { body: { title: 'Upgraded' } })).toMatchObject({
      title: 'Upgraded',
    });
  }

  test.skipIf(onPostgres)('opens as a database', async () => {
    const env = await emptyPlace(false);
    mkdirSync(env['DATA_DIR']!);
    writeFileSync(join(env['DATA_DIR']!, 'forum.sqlite'), gunzipSync(readFileSync(file('forum.sqlite.gz'))));
    await expectToOpen(env);
  });

  test('restores as a backup', async () => {
    const env = await emptyPlace(onPostgres);
    await restore(product, readSettings(env), file('forum.backup'), { replace: false });
    await expectToOpen(env);
  });
});
