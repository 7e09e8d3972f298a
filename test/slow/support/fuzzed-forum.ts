import { vi } from 'vitest';
import { createDatabase } from '../../support/postgres';
import { SCENE_TIME } from '../../support/scene';
import { ownForum } from '../../support/use-forum';

const postgresUrl = process.env['TEST_DATABASE_URL'];

export const DATABASES = ['SQLite', ...(postgresUrl ? ['PostgreSQL'] : [])];

/** A forum whose mail and pushes go to stand-ins, and all that goes wrong in it behind its answers. */
export async function fuzzedForum(database: string) {
  const env = { DATABASE_URL: database === 'PostgreSQL' ? await createDatabase(postgresUrl!) : '' };
  const forum = await ownForum({ now: SCENE_TIME, push: true, env });
  const logged = vi.spyOn(forum.ctx.log, 'error');
  async function backgroundFaults() {
    await forum.ctx.outbox.flush();
    // The mail server may refuse an odd address; any other job must cope.
    const jobs = await forum.ctx.db
      .selectFrom('jobs')
      .select(['kind', 'lastError'])
      .where('lastError', 'is not', null)
      .where((job) => job.or([job('lane', '!=', 'mail'), job('failedAt', 'is', null)]))
      .execute();
    return [...logged.mock.calls.map(([entry]) => String((entry as any).err?.stack ?? entry)), ...jobs];
  }
  return { forum, backgroundFaults };
}
