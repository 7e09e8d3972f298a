import { DAY } from '@core/types/limits/common';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { insertLink } from './assistants.queries';

/** The first demo participant arranges the demo speaker's meetings. */
export const addSampleAssistant = (
  ctx: Context,
  { now, speaker, participants }: SampleForum,
): Promise<void> =>
  ctx.write((tx) =>
    insertLink(tx, {
      id: newId(),
      personEmail: speaker.email,
      assistantEmail: participants[0].email,
      namedBy: 'person',
      createdAt: now - 2 * DAY,
    }),
  );
