import { searchWords } from '@core/utils/text/fold-text';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { peopleChanged } from '../account/people-changes.service';
import { GUESTS } from '../programme/programme.sample';
import { addRegistrants } from '../registration/registrants.service';

/** Two guest speakers have registered since, so that "Link speakers" has matches to confirm. */
export function addSampleSpeakerMatches(ctx: Context, { now }: SampleForum): Promise<void> {
  const guests = GUESTS.slice(1, 3).map(([name, title, organisation]) => ({
    ...{ name, title, organisation, role: 'participant' as const, importedAt: now },
    email: `${searchWords(name).join('.')}@example.org`,
  }));
  return ctx.write(async (tx) => {
    await addRegistrants(tx, guests);
    await peopleChanged(
      ctx,
      tx,
      guests.map(({ email }) => email),
    );
  });
}
