import { MINUTE } from '@core/types/limits/common';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { pairOf } from '../../utils/directory/pair';
import { selectConnectedPairs } from './acquaintance.queries';
import { insertMessages, raiseReadSeq } from './direct-messages.queries';

/** A fictional conversation. The other person begins, and the two take turns. */
const LINES = [
  'Good to meet you yesterday. Did you find the report on the ferry pilot?',
  'I did, thank you. Could we look at the figures together over lunch?',
  'Gladly. I will be at the registration desk when the morning sessions end.',
];

/** Each demo account has a conversation with one of its connections. Only the second participant's is unread. */
export function addSampleConversations(
  ctx: Context,
  { now, people, organiser, speaker, participants }: SampleForum,
): Promise<void> {
  return ctx.write(async (tx) => {
    for (const me of [organiser, speaker, ...participants]) {
      const connected = await selectConnectedPairs(
        tx,
        people.map(({ id }) => pairOf(me.id, id)),
      );
      const other = people.find(({ id }) => connected.includes(pairOf(me.id, id)));
      if (!other) continue;
      await insertMessages(
        tx,
        LINES.map((text, index) => ({
          ...{ id: newId(), pair: pairOf(me.id, other.id), seq: index + 1, text, clientId: null },
          fromUserId: (index % 2 ? me : other).id,
          toUserId: (index % 2 ? other : me).id,
          createdAt: now - (30 - 6 * index) * MINUTE,
        })),
      );
      await raiseReadSeq(tx, other.id, me.id, LINES.length);
      await raiseReadSeq(tx, me.id, other.id, LINES.length - Number(me === participants[1]));
    }
  });
}
