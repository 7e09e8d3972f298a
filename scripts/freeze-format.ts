// Run once for each release, when its migrations are final: npx tsx scripts/freeze-format.ts
// It saves the sample forum as a database and as a backup, which every later version has to open.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { SQLITE_FILE } from '../server/src/lib/db/sqlite';
import { version } from '../server/src/lib/files/package-files';
import { product } from '../server/src/routes';
import { backup } from '../server/src/services/operations/backup.service';
import { startForum } from '../test/support/forum';
import { FROZEN_FORMATS, readLastingFacts } from '../test/support/frozen-formats';

const folder = join(FROZEN_FORMATS, version);
mkdirSync(folder, { recursive: true });

const forum = await startForum({ sample: true });
try {
  const { token } = await forum.signIn(forum.sample.participants[0].email);
  const now = new Date(forum.clock.now()).toISOString();
  const facts = await readLastingFacts(forum.client(token));
  writeFileSync(join(folder, 'expected.json'), `${JSON.stringify({ now, token, facts }, null, 2)}\n`);
  // Closing the database moves its write-ahead log into the file.
  await forum.halt();
  await backup(product, forum.ctx.settings, join(folder, 'forum.backup'));
  const database = readFileSync(join(forum.ctx.settings.dataDir, SQLITE_FILE));
  writeFileSync(join(folder, `${SQLITE_FILE}.gz`), gzipSync(database, { level: 9 }));
} finally {
  await forum.stop();
}
console.log(`Wrote ${folder}. Commit it, and change no migration that it holds.`);
