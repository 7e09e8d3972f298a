import { setImmediate } from 'node:timers/promises';
import type { SpeakerMatches } from '@core/types/api/agenda-import';
import { conflict, invalid } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import { LinkSuggester } from '../../utils/agenda-import/suggest-speaker-links';
import { lockAgenda } from '../programme/agenda-access.service';
import { changeSpeakers, readSpeakers } from '../programme/speakers.service';
import { recordAction } from '../audit/audit.service';
import { selectLinkableSpeakers, selectParticipantsAfter } from './speaker-links.queries';

const PAGE = 500;

/** Goes through the participants a page at a time, so that a long list holds up no other request. */
export async function suggestLinks(ctx: Context): Promise<SpeakerMatches> {
  const suggester = new LinkSuggester(await selectLinkableSpeakers(ctx.db));
  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const page = await selectParticipantsAfter(ctx.db, after, PAGE);
    suggester.consider(page);
    after = page[PAGE - 1]?.email;
  }
  return suggester.suggestions();
}

export function linkSpeakers(
  ctx: Context,
  actor: Actor,
  links: { speakerId: string; email: string }[],
): Promise<{ linked: number }> {
  const emails = new Map(links.map(({ speakerId, email }) => [speakerId, email]));
  if (emails.size < links.length) throw invalid(phrase('importPlan.oneParticipant'), 'links');

  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const taken = (await readSpeakers(tx, [...emails.keys()])).find(
      ({ id, email }) => email && email !== emails.get(id),
    );
    if (taken) throw conflict('already_linked', phrase('importPlan.alreadyLinked', { name: taken.name }));
    await changeSpeakers(ctx, tx, { patch: links.map(({ speakerId, email }) => ({ id: speakerId, email })) });
    await recordAction(
      ctx,
      tx,
      actor,
      'speakers.linked',
      phrase('log.speakersLinked', { count: links.length }),
    );
    return { linked: links.length };
  });
}
