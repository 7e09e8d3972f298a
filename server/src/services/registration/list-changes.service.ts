import { notFound } from '@core/types/errors';
import { phrase, type Text } from '@core/types/messages/phrase';
import { requireAnotherOrganiser } from '../../guards/desk-reach';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import type { Tx } from '../../types/database';
import type { Registrant } from '../../types/participant-list';
import { revokeAccess } from '../account/tokens.service';
import { getForum } from '../forum/forum.service';
import { queueMail } from '../mail/mail.service';
import {
  selectActiveOrganisers,
  selectEmailsByIds,
  selectRegistrants,
  updateRegistrant,
} from './registrants.queries';
import { hasUnindexed, indexSome } from './search-index.queries';

/** Changes to the list run one after another on all nodes, so that checks such as "another organiser is left" hold. */
export const lockList = (tx: Tx): Promise<void> => takeLock(tx, 'participant-list');

export const changeList = <T>(ctx: Context, work: (tx: Tx) => Promise<T>): Promise<T> =>
  ctx.write(async (tx) => {
    await lockList(tx);
    return work(tx);
  });

export function changePerson<T>(
  ctx: Context,
  id: string,
  work: (tx: Tx, person: Registrant) => Promise<T>,
): Promise<T> {
  return changeList(ctx, async (tx) => {
    const [person] = await selectRegistrants(tx, await selectEmailsByIds(tx, [id]));
    if (!person) throw notFound('person');
    return work(tx, person);
  });
}

/** Refuses to remove the last organiser, and locks the participant list until `tx` ends. */
export async function requireMayLeave(tx: Tx, email: string): Promise<void> {
  await lockList(tx);
  requireAnotherOrganiser(await selectActiveOrganisers(tx), email);
}

/** Gives an id and search text to everyone who was added or changed since the last call. */
export async function indexList(ctx: Context): Promise<void> {
  while (await hasUnindexed(ctx.db)) await changeList(ctx, indexSome);
}

/** Revokes all tokens, sockets, sign-in links and push subscriptions of an address. */
export async function cutOff(ctx: Context, tx: Tx, email: string): Promise<void> {
  await updateRegistrant(tx, email, { deskSignInBy: null });
  await revokeAccess(ctx, tx, email);
}

/**
 * Call when people gain permissions. Whoever issued their desk sign-in may have kept it, so those
 * people must sign in again. Sign-ins issued by an organiser are exempt, unless they become one too.
 */
export async function endDeskSignIns(
  ctx: Context,
  tx: Tx,
  emails: string[],
  power: 'organiser' | 'helper',
): Promise<void> {
  for (const { email, deskSignInBy } of await selectRegistrants(tx, emails)) {
    if (deskSignInBy === 'volunteer' || (deskSignInBy && power === 'organiser')) await cutOff(ctx, tx, email);
  }
}

type OwnerSubject =
  | 'mail.deskSignInSubject'
  | 'mail.removedSubject'
  | 'mail.addressSubject'
  | 'mail.roleSubject'
  | 'mail.doorSubject'
  | 'mail.suspendedSubject'
  | 'mail.reinstatedSubject';

/** Tells the owner of an address what the desk did with it. Give `locale` where the address has lost its account. */
export async function tellOwner(
  ctx: Context,
  tx: Tx,
  to: string,
  subject: OwnerSubject,
  news: Text | Text[],
  locale?: string,
): Promise<void> {
  const { name: forum, contactEmail: email } = await getForum(ctx);
  const contact = email ? phrase('mail.unexpectedWrite', { email }) : phrase('mail.unexpectedSpeak');
  await queueMail(ctx, tx, { to, locale, subject: phrase(subject, { forum }), text: [news, contact] });
}
