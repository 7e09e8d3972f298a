import type { Speaker, SpeakerRecord } from '@core/types/api/agenda';
import type { Edit } from '@core/types/edit-base';
import { invalid, notFound } from '@core/types/errors';
import { patchTranslations, withTranslations } from '@core/utils/i18n/translation-changes';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { upsertRows } from '../../lib/db/bulk';
import type { Claim } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { NamedChanges, Requested, StoredSpeaker } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { applyPatches, idsOf, patched } from '../../utils/collections/patches';
import { peopleChanged } from '../account/people-changes.service';
import { deleteImage, encodePortrait, imageUrl, storeImage } from '../images/images.service';
import { endDeskSignIns } from '../registration/list-changes.service';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { changeSessions } from './session-changes.service';
import { selectAnySessions, selectSessionIdsOfSpeaker } from './sessions.queries';
import {
  deleteSpeakerRow,
  selectBios,
  selectRegistered,
  selectSpeakers,
  selectStoredSpeakers,
} from './speakers.queries';
import { markSpeakers, WHOLE_PROGRAMME } from './visibility.queries';
import { viewOf } from './visibility.service';
import { parseTranslations, patchTranslationsColumn } from '../../utils/db/translations-column';
import { dutiesChanged } from './audience.changes.service';
import { BY_HAND } from '../../utils/programme/photo-source';

export { selectStoredSpeakers as readSpeakers } from './speakers.queries';

const BLANK = {
  title: null,
  organisation: null,
  bio: '',
  photoId: null,
  photoSource: null,
  email: null,
  translations: null,
};

export async function publishSpeakers(ctx: Context, tx: Tx, ids: string[]): Promise<void> {
  await recordChanges(ctx, tx, 'speakers', ids);
  await recordChanges(ctx, tx, 'speakerTexts', ids);
}

/** The one way in which speakers are added, changed or linked. People whose link changes are announced as changed. */
export async function changeSpeakers(
  ctx: Context,
  tx: Tx,
  { create = [], patch = [] }: NamedChanges<StoredSpeaker>,
): Promise<void> {
  await lockAgenda(tx);
  const created = create.map((speaker) =>
    patched<StoredSpeaker>({ id: speaker.id, name: speaker.name, ...BLANK }, speaker),
  );
  const revised = applyPatches(await selectStoredSpeakers(tx, idsOf(patch)), patch, () =>
    notFound('speaker'),
  );
  const relinked = revised.filter(({ before, after }) => before.email !== after.email);
  const emails = [
    ...new Set(
      [...created, ...relinked.flatMap(({ before, after }) => [before, after])].flatMap(
        ({ email }) => email ?? [],
      ),
    ),
  ];
  const registered = await selectRegistered(tx, emails);
  const unknown = emails.find((email) => !registered.has(email));
  if (unknown) throw invalid(phrase('refusal.emailNotOnList', { email: unknown }), 'email');

  const speakers = [...created, ...revised.map(({ after }) => after)];
  await upsertRows(tx, 'speakers', speakers);
  await publishSpeakers(ctx, tx, idsOf(speakers));
  // A linked speaker moderates their sessions.
  const linked = [...created, ...relinked.map(({ after }) => after)].flatMap(({ email }) => email ?? []);
  await endDeskSignIns(ctx, tx, linked, 'helper');
  await peopleChanged(ctx, tx, emails);
  if (relinked.length > 0) await dutiesChanged(ctx, tx);
}

export const listSpeakers = async (ctx: Context, actor: Actor): Promise<Speaker[]> =>
  selectSpeakers(ctx.db, null, await viewOf(ctx, actor));

export async function getSpeaker(ctx: Context, actor: Actor, id: string): Promise<Speaker & { bio: string }> {
  const view = await viewOf(ctx, actor);
  const [speaker] = await selectSpeakers(ctx.db, [id], view);
  if (!speaker) throw notFound('speaker');
  const [text] = await selectBios(ctx.db, [id], view);
  return {
    ...speaker,
    bio: text?.bio ?? '',
    ...withTranslations(patchTranslations(speaker.translations, text?.translations)),
  };
}

async function storedSpeaker(db: Db, id: string): Promise<StoredSpeaker> {
  const [speaker] = await selectStoredSpeakers(db, [id]);
  if (!speaker) throw notFound('speaker');
  return speaker;
}

export async function getSpeakerRecord(db: Db, id: string): Promise<SpeakerRecord> {
  const { photoId, ...speaker } = parseTranslations(await storedSpeaker(db, id));
  return {
    ...speaker,
    photoUrl: imageUrl(photoId),
    userId: (await selectSpeakers(db, [id], WHOLE_PROGRAMME))[0]?.userId ?? null,
  };
}

export function createSpeaker(
  ctx: Context,
  claim: Claim,
  { unlisted, ...speaker }: Requested<StoredSpeaker> & { name: string; unlisted?: boolean },
): Promise<SpeakerRecord> {
  return ctx.write(async (tx) => {
    const id = await claim(tx);
    const translations = patchTranslationsColumn(null, speaker.translations);
    await changeSpeakers(ctx, tx, { create: [{ ...speaker, id, translations }] });
    if (unlisted) await markSpeakers(tx, [id], []);
    return getSpeakerRecord(tx, id);
  });
}

export function editSpeaker(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<Requested<StoredSpeaker>>,
): Promise<SpeakerRecord> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    requireUnchanged(await getSpeakerRecord(tx, id), patch, base);
    const translations = patchTranslationsColumn(
      (await storedSpeaker(tx, id)).translations,
      patch.translations,
    );
    await changeSpeakers(ctx, tx, { patch: [{ ...patch, id, translations }] });
    return getSpeakerRecord(tx, id);
  });
}

/** Sets the speaker's photo, or removes it when given `null`. */
export async function replaceSpeakerPhoto(
  ctx: Context,
  id: string,
  bytes: Buffer | null,
): Promise<SpeakerRecord> {
  const image = bytes && (await encodePortrait(bytes));
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { photoId } = await storedSpeaker(tx, id);
    const photo = { photoId: image && (await storeImage(tx, image)), photoSource: BY_HAND };
    await changeSpeakers(ctx, tx, { patch: [{ id, ...photo }] });
    await deleteImage(tx, photoId);
    return getSpeakerRecord(tx, id);
  });
}

export function deleteSpeaker(ctx: Context, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { photoId, email } = await storedSpeaker(tx, id);
    const sessions = await selectAnySessions(tx, await selectSessionIdsOfSpeaker(tx, id));
    await changeSessions(ctx, tx, {
      patch: sessions.map((session) => ({
        id: session.id,
        speakerIds: session.speakerIds.filter((other) => other !== id),
      })),
    });
    await deleteSpeakerRow(tx, id);
    await deleteImage(tx, photoId);
    await publishSpeakers(ctx, tx, [id]);
    await peopleChanged(ctx, tx, email ? [email] : []);
  });
}
