import { addDays } from '@core/utils/time/forum-time';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import { encodeImage } from '../../lib/images/images';
import type { Tx } from '../../types/database';
import { replaceLogo } from './forum.service';

const SAILS = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 256 256">
<rect width="256" height="256" fill="#0a6cdb"/>
<path d="M136 36v128h72zM120 76v88H60z" fill="#fff"/>
<path d="M32 198q24-22 48 0t48 0 48 0 48 0" fill="none" stroke="#ffe3a3" stroke-width="14"/></svg>`;

export async function addSampleLogo(ctx: Context): Promise<void> {
  const logo = await encodeImage(SAILS, { maxEdge: 256 });
  await replaceLogo(ctx, logo.data);
}

const CODE_OF_CONDUCT = `Be kind, and assume good intent. Argue with ideas, not with people.

Harassment of any kind, in the rooms or in this app, ends your place at the forum. Ask before you photograph or quote someone.

If something is wrong, report it in the app or tell anyone at the registration desk.`;

/** Makes the sample's forum, whose second day is `today`. */
export async function addSampleSettings(tx: Tx, today: string, timezone: string): Promise<void> {
  await tx
    .insertInto('forum')
    .values({
      singleton: 1,
      id: newId(),
      name: 'Harbour Cities Forum',
      timezone,
      startDate: addDays(today, -1),
      endDate: addDays(today, 1),
      interests: JSON.stringify([
        'Clean shipping',
        'Climate finance',
        'Flood defence',
        'Heat networks',
        'Housing',
        'Open data',
        'Public space',
        'Public transport',
      ]),
      meetingPoints: JSON.stringify(['Registration desk', 'Harbour Café', 'Partner lounge', 'Roof terrace']),
      agendaPublished: 1,
      accentColor: '#0a6cdb',
      contactEmail: 'help@example.org',
      codeOfConduct: CODE_OF_CONDUCT,
    })
    .execute();
}
