import { SECOND } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum } from '../../types/sample';
import { toBit } from '../../utils/db/bits';
import { lockLiveSettings } from '../live-session/live-sessions.service';
import { sampleAudience, sampleLiveSessions } from '../live-session/live-session.sample';
import { replaceHeldWords } from './chat-rules.queries';
import { insertMessages, insertReport, type NewMessageRow } from './messages.queries';

const REPORTED = 'Come to stand 14 for the only flood barrier that works. Discounts today!';
const HELD = 'Free crypto for everyone who follows my page';

const DISCUSSIONS = {
  keynote: [
    'Good morning from the back row. The sound is fine up here.',
    'That first map is our old town. I cycle along that quay every day.',
    'We tried the water square in Westhaven. It has flooded four times, as designed, and nobody complained.',
    'Is there a write-up of that? We are about to tender one.',
    'Yes, find me at the Harbour Café afterwards and I will bring the drawings.',
    REPORTED,
    'Forty years to plan a barrier and fifty until it is too low. That is the whole problem in one line.',
    'The maintenance figures are the part that our treasurer needs to see.',
    HELD,
    'Surprised by the poll so far. I expected far more votes for walls.',
    'Ask the same question in a room of residents and you will get them.',
  ],
  panel: [
    'One ticket doubled our weekend ferry trips in a year.',
    'And the weekday commuters?',
    'Up by a fifth, mostly people who used to drive round the bay.',
  ],
};

export async function addSampleChat(ctx: Context, sample: SampleForum): Promise<void> {
  const sessions = await sampleLiveSessions(ctx, sample);
  const audience = sampleAudience(sample).map(({ id }) => id);
  await ctx.write(async (tx) => {
    await replaceHeldWords(tx, ['crypto*', 'casino', 'idiot*']);
    for (const [session, texts] of Object.entries(DISCUSSIONS)) {
      const sessionId = sessions[session as keyof typeof DISCUSSIONS];
      const rows = texts.map((text, index): NewMessageRow => ({
        ...{ id: newId(), sessionId, text, seq: index + 1, rev: text === HELD ? null : index + 1 },
        // The fifth message answers the fourth, and is by the author of the third.
        userId: audience[30 + 5 * (index === 4 ? 2 : index)] as string,
        state: text === HELD ? 'held' : 'visible',
        reportCount: toBit(text === REPORTED),
        needsReview: toBit(text === HELD || text === REPORTED),
        createdAt: sample.now - (texts.length - index) * 45 * SECOND,
      }));
      await insertMessages(tx, rows);
      await lockLiveSettings(tx, sessionId, { chatRev: rows.length });
      for (const { id } of rows.filter(({ reportCount }) => reportCount)) {
        await insertReport(tx, {
          messageId: id,
          reporterEmail: sampleAudience(sample)[0]?.email as string,
          createdAt: sample.now,
        });
      }
    }
  });
}
