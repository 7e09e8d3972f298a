import { HOUR, MINUTE } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import { encodeImage } from '../../lib/images/images';
import type { SampleForum } from '../../types/sample';
import { toBit } from '../../utils/db/bits';
import { storeImage } from '../images/images.service';
import { createAnnouncement } from './publishing.service';
import { upsertAnnouncement } from './updates.queries';
import { sampleAudience } from '../groups/groups.sample';
import { groupIdsColumn } from '../../utils/db/group-ids-column';

const SKYLINE = [150, 210, 120, 260, 180, 320, 140, 230, 170, 110, 200, 150]
  .map((height, index) => `<rect x="${index * 100}" y="${440 - height}" width="92" height="${height}"/>`)
  .join('');
const RIPPLES = [470, 505, 545, 590]
  .map((y, index) => `M${700 + index * 28} ${y}h${240 - index * 56}`)
  .join('');
const HARBOUR_AT_DUSK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1200 640">
<rect width="1200" height="640" fill="#f2a65a"/><rect width="1200" height="150" fill="#e0785c"/>
<circle cx="820" cy="250" r="120" fill="#ffe3a3"/><g fill="#27304d">${SKYLINE}</g>
<rect y="430" width="1200" height="210" fill="#16405f"/><path d="${RIPPLES}" stroke="#ffe3a3" stroke-width="9"/>
<path d="M170 540h260l-34 44H200zM230 500h130v40H230zM300 474h22v26h-22z" fill="#f4f6f8"/></svg>`;

const NEWS = [
  {
    ago: 27 * HOUR,
    pinned: true,
    title: 'Welcome to the Harbour Cities Forum',
    body: 'Star the sessions that you care about, and the app reminds you ten minutes before each. Wi-Fi, maps and travel are under More.\n\nThis forum is a sample: its people, places and programme are fictional.',
  },
  {
    ago: 19 * HOUR,
    title: 'Day one in three lines',
    body: 'Flood walls can be parks. Ferries can be electric by the end of the decade. And nobody agrees who should pay.\n\nThank you for a day of good questions.',
  },
  {
    ago: 3 * HOUR,
    image: true,
    title: 'Tonight: reception on the roof terrace',
    body: 'Join us at 18:30 for drinks above the harbour. Take the lift to the top, and bring your badge and a coat.',
  },
  {
    ago: 95 * MINUTE,
    title: 'Found: a blue rain jacket',
    body: 'It was left in the Chart Room, and waits at the registration desk.',
  },
  {
    ago: 12 * MINUTE,
    title: 'Seats left in the Dock Studio',
    body: 'The next workshop has a few places free. No laptop needed: just walk in.',
  },
];

export async function addSampleNews(ctx: Context, { now }: SampleForum): Promise<void> {
  const picture = await encodeImage(HARBOUR_AT_DUSK, { maxEdge: 1200 });
  await ctx.write(async (tx) => {
    for (const { ago, pinned = false, image, title, body } of NEWS) {
      const imageId = image ? await storeImage(tx, picture) : null;
      await upsertAnnouncement(tx, {
        id: newId(),
        title,
        body,
        imageId,
        pinned: toBit(pinned),
        pushed: 0,
        publishedAt: now - ago,
        scheduled: 0,
        translations: null,
        groupIds: null,
      });
    }
    await upsertAnnouncement(tx, {
      ...{ id: newId(), imageId: null, pinned: 0, pushed: 0, scheduled: 0, translations: null },
      title: 'For the press: interview slots',
      body: 'Book a ten-minute interview at the registration desk. The declaration is under embargo until the briefing.',
      groupIds: groupIdsColumn(await sampleAudience(tx, 'Press')),
      publishedAt: now - 200 * MINUTE,
    });
  });
  await createAnnouncement(ctx, {
    title: 'The last ferry leaves at 22:15',
    body: 'Your badge is your ticket. Trams run until midnight.',
    pushed: true,
    publishedAt: now + 5 * HOUR,
  });
}
