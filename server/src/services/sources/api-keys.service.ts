import type { ApiKey, IssuedKey } from '@core/types/api/sources';
import { conflict, notFound } from '@core/types/errors';
import { SOURCE_LIMITS } from '@core/types/limits/sources';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { hashSecret, newSecret } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { importer } from '../../utils/sources/importer';
import type { ChangedPeople } from '../account/account.extension-points';
import { recordAction } from '../audit/audit.service';
import { changeList } from '../registration/list-changes.service';
import {
  deleteKeys,
  insertKey,
  type KeyRow,
  selectKeyByHash,
  selectKeys,
  updateKey,
} from './api-keys.queries';
import { selectOrganisers } from './sources.queries';

/** No person's token has a dot. */
const PREFIX = 'import.';

export const isApiKey = (token: string | undefined): token is string => token?.startsWith(PREFIX) ?? false;

const shown = ({ id, name, issuedBy, createdAt, lastUsedAt }: KeyRow): ApiKey => ({
  ...{ id, name, issuedBy },
  createdAt: toIso(createdAt),
  lastUsedAt: lastUsedAt === null ? null : toIso(lastUsedAt),
});

export const listKeys = async (ctx: Context): Promise<ApiKey[]> => (await selectKeys(ctx.db)).map(shown);

async function getKey(db: Db, id: string): Promise<KeyRow> {
  const row = (await selectKeys(db)).find((stored) => stored.id === id);
  if (!row) throw notFound('API key');
  return row;
}

const createKey = (ctx: Context, actor: Actor, claim: Claim, name: string): Promise<IssuedKey> =>
  changeList(ctx, async (tx) => {
    if ((await selectKeys(tx)).length >= SOURCE_LIMITS.keys)
      throw conflict('too_many_keys', phrase('sourceRuns.manyKeys', { most: SOURCE_LIMITS.keys }));
    const [id, key, createdAt] = [await claim(tx), PREFIX + newSecret(), ctx.clock.now()];
    const row = { id, name, hash: hashSecret(key), issuedBy: actor.email, createdAt, lastUsedAt: null };
    await insertKey(tx, row);
    await recordAction(ctx, tx, actor, 'api-key.issued', phrase('sourceRuns.logKeyIssued', { name }));
    return { ...shown(row), key };
  });

export const issueKey = (
  ctx: Context,
  actor: Actor,
  body: { name: string; clientId?: string },
): Promise<IssuedKey> =>
  sendOnce(
    ctx,
    'api-key',
    { actor, body },
    {
      create: (claim, { name }) => createKey(ctx, actor, claim, name),
      // Only the hash of the first key is stored, so a repeat gets a new key in its place.
      repeat: (id) =>
        ctx.write(async (tx) => {
          const [row, key] = [await getKey(tx, id), PREFIX + newSecret()];
          await updateKey(tx, id, { hash: hashSecret(key) });
          return { ...shown(row), key };
        }),
      describe: async (id) => phrase('sourceRuns.keyIssued', { name: (await getKey(ctx.db, id)).name }),
    },
  );

export const revokeKey = (ctx: Context, actor: Actor, id: string): Promise<void> =>
  ctx.write(async (tx) => {
    const { name } = await getKey(tx, id);
    await deleteKeys(tx, [id]);
    await recordAction(ctx, tx, actor, 'api-key.revoked', phrase('sourceRuns.logKeyRevoked', { name }));
  });

/** Whoever issued a key has seen it, so it ends when they stop being an organiser. */
export async function revokeOrphanedKeys(_ctx: Context, tx: Tx, { emails }: ChangedPeople): Promise<void> {
  const theirs = (await selectKeys(tx)).filter(({ issuedBy }) => emails.includes(issuedBy));
  if (theirs.length === 0) return;
  const organisers = (await selectOrganisers(tx)).map(({ email }) => email);
  const orphaned = theirs.filter(({ issuedBy }) => !organisers.includes(issuedBy)).map(({ id }) => id);
  if (orphaned.length > 0) await deleteKeys(tx, orphaned);
}

/** The caller behind the hash of a key, or `null` if there is no such key. */
export async function authenticateKey(ctx: Context, tokenHash: string): Promise<Actor | null> {
  const row = await selectKeyByHash(ctx.db, tokenHash);
  return row ? { ...importer(row.id, `API: ${row.name}`), tokenHash } : null;
}

export async function noteKeyUse(ctx: Context, { id }: Actor): Promise<void> {
  await ctx.write((tx) => updateKey(tx, id, { lastUsedAt: ctx.clock.now() }));
}
