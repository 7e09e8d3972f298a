import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';
import { isReviewer } from '../../utils/registration/desk-text';
import { viewOf } from '../programme/visibility.service';
import { selectBlockers } from './blocks.queries';
import type { PersonRow } from './persons.queries';
import { asSeenIn } from './persons.service';
import { acquaintances } from './directory.extension-points';

export type Viewer = Pick<Actor, 'id' | 'role'>;

export const isListed = (person: PersonRow): boolean =>
  person.directoryVisible === 1 && person.profileComplete === 1 && !isReviewer(person.email);

/**
 * The ids of those whose profile `viewer` may see. A hidden person is seen as a speaker, and by
 * whomever a feature names as an acquaintance, unless they have blocked them.
 * A suspended one is seen by organisers alone.
 */
export async function visibleAmong(
  ctx: Context,
  db: Db,
  viewer: Viewer,
  people: PersonRow[],
): Promise<Set<string>> {
  if (isOrganiser(viewer)) return new Set(people.map(({ id }) => id));
  const visible = new Set([viewer.id]);
  const hidden: string[] = [];
  const unlisted: PersonRow[] = [];
  for (const person of people) {
    if (person.id === viewer.id || person.suspendedAt !== null) continue;
    if (isListed(person)) visible.add(person.id);
    else unlisted.push(person);
  }
  for (const { id, speakerId } of await asSeenIn(db, await viewOf(ctx, viewer), unlisted)) {
    if (speakerId) visible.add(id);
    else hidden.push(id);
  }
  for (const ids of chunks(hidden)) {
    for (const find of acquaintances.handlers(ctx)) {
      for (const id of await find(db, viewer.id, ids)) visible.add(id);
    }
    for (const id of await selectBlockers(db, viewer.id, ids)) visible.delete(id);
  }
  return visible;
}
