import type { PersonProfile } from '@core/types/api/people';
import { forbidden, notFound } from '@core/types/errors';
import { foldText } from '@core/utils/text/fold-text';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import type { FileAnswer } from '../../lib/http/answers';
import type { Actor } from '../../types/actor';
import { toVcard } from '../../utils/directory/vcard';
import { readerOf } from '../../utils/i18n/reader';
import { waitLeft } from '../account/counters.service';
import { viewOf } from '../programme/visibility.service';
import { getForum } from '../forum/forum.service';
import { localeOfAddress } from '../mail/mail.service';
import { selectBlocksBetween } from './blocks.queries';
import { selectBetween } from './connections.queries';
import { takesMeetingsFrom } from './directory.extension-points';
import { asSeenIn, getPerson, toCard, type PersonRow, type SeenPerson } from './persons.service';
import { visibleAmong } from './visibility.service';
import { onList } from '@core/utils/text/interests';
import { readDetails } from '../../utils/account/details-columns';
import { badgesOf } from '../groups/groups.service';

/** By the person's own switch and the organisers' rules. It does not look at blocks. */
export async function takesMeetings(ctx: Context, asker: Actor, person: PersonRow): Promise<boolean> {
  const answers = await Promise.all(
    takesMeetingsFrom.handlers(ctx).map((ask) => ask(ctx.db, asker.id, person)),
  );
  return answers.every(Boolean);
}

/** A hidden person answers exactly as one who does not exist. */
export async function getProfile(ctx: Context, actor: Actor, id: string): Promise<PersonProfile> {
  const person = await getPerson(ctx.db, id);
  if (!(await visibleAmong(ctx, ctx.db, actor, [person])).has(id)) throw notFound('person');
  const now = ctx.clock.now();
  const [connection, blocks, wait] = await Promise.all([
    selectBetween(ctx.db, actor.id, id),
    selectBlocksBetween(ctx.db, actor.email, person.email),
    waitLeft(ctx, ctx.db, 'declined', actor, person),
  ]);
  const isMe = id === actor.id;
  const shared = connection?.state === 'accepted' && person.shareContact === 1;
  const reachable = !isMe && !blocks.byMe && !blocks.byThem && person.suspendedAt === null;
  const [seen] = (await asSeenIn(ctx.db, await viewOf(ctx, actor), [person])) as [SeenPerson];
  const details = readDetails(person);
  return {
    ...toCard(seen),
    bio: person.bio,
    ...details,
    interests: onList((await getForum(ctx)).interests, details.interests),
    speakerId: seen.speakerId,
    groups: await badgesOf(ctx.db, person.registrationId),
    email: isMe || shared || isOrganiser(actor) ? person.email : undefined,
    blocked: blocks.byMe,
    acceptsConnections: reachable,
    acceptsMeetings: reachable && (await takesMeetings(ctx, actor, person)),
    connectAgainAt: wait > 0 ? toIso(now + wait) : null,
  };
}

export async function getVcard(ctx: Context, actor: Actor, id: string): Promise<FileAnswer> {
  const { email, ...profile } = await getProfile(ctx, actor, id);
  if (!email) throw forbidden(phrase('refusal.notShared'));
  const name = foldText(profile.displayName).match(/[a-z\d]+/g) ?? ['contact'];
  const forum = await getForum(ctx);
  const { wording } = readerOf(forum, await localeOfAddress(ctx.db, actor.email));
  return {
    content: toVcard({ ...profile, email, note: wording.t('savedFiles.metAt', { forum: forum.name }) }),
    fileName: `${name.join('-').slice(0, 60)}.vcf`,
  };
}
