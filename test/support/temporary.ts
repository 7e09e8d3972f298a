import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createDatabase } from './postgres';

/** An empty folder that goes when the running test ends. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'conference-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings that name a place with no data yet. */
export async function emptyPlace(postgres: boolean): Promise<Record<string, string>> {
  return {
    DATA_DIR: join(temporaryFolder(), 'data'),
    DATABASE_URL: postgres ? await createDatabase(process.env['TEST_DATABASE_URL']!) : '',
  };
}
