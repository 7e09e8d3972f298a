import { MINUTE } from '@core/types/limits/common';
import { newId } from '../../lib/crypto/ids';
import { encodeImage } from '../../lib/images/images';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { storeImage } from '../images/images.service';
import { sampleLiveSessions } from '../live-session/live-session.sample';
import { recordChanges } from '../sync/changes.service';
import { listFloors } from '../venue/venue.service';
import { insertVisit } from './counts.queries';
import { putLead, putNote } from './leads.queries';
import { insertPartner, insertPresentation } from './partners.queries';
import { insertPost, selectRegistrationId } from './staff.queries';

// Every organisation here is fictional.
const PARTNERS = [
  {
    name: 'Brightgrid Energy',
    tier: 'Lead partner',
    about:
      'We build shore power and heat networks for port cities, so that ships can switch off at the quay and homes can use the heat.\n\nVisit our booth to plan a district with our table-top model.',
    mark: '<rect width="96" height="96" fill="#f5b301"/><path d="M56 10 24 54h20l-6 32 34-46H52z" fill="#14181f"/>',
  },
  {
    name: 'Kestrel Ferries',
    tier: 'Partners',
    about: 'Quiet electric ferries for short crossings. Ask us about a trial run across the harbour.',
    mark: '<circle cx="48" cy="48" r="48" fill="#0b5c8a"/><path d="M12 36q22-4 36 16 14-20 36-16-20 8-36 38Q32 44 12 36z" fill="#fff"/>',
  },
  {
    name: 'Lowtide Analytics',
    tier: 'Partners',
    about: 'Street-by-street flood forecasts from open data.',
    mark: '<path d="M4 96V52h22v44zM37 96V28h22v68zM70 96V0h22v96z" fill="#0f8a6d"/>',
  },
  {
    name: 'Quayside Courier',
    tier: 'Media partners',
    about: 'The daily paper of the waterfront, reporting from the forum.',
    mark: '<circle cx="44" cy="44" r="34" fill="none" stroke="#a3243b" stroke-width="18"/><path d="m52 52 38 38" stroke="#14181f" stroke-width="16"/>',
  },
];

const NOTES = [
  'Plans a heat network for the old docks. Send the case study.',
  'Would like a demonstration next month.',
];

async function addStaff(tx: Tx, partnerId: string, staff: SamplePerson[]): Promise<void> {
  for (const { email } of staff)
    await insertPost(tx, { partnerId, registrationId: (await selectRegistrationId(tx, email)) as string });
}

async function addLeads(
  tx: Tx,
  partnerId: string,
  author: SamplePerson,
  people: SamplePerson[],
  now: number,
): Promise<void> {
  for (const [index, { id: userId }] of people.entries()) {
    const [id, at, text] = [newId(), now - (index + 1) * 13 * MINUTE, NOTES[index]];
    await putLead(tx, {
      id,
      partnerId,
      userId,
      at,
      state: index === 2 ? 'scanned' : 'shared',
      source: index % 2 ? 'page' : 'scan',
    });
    if (text)
      await putNote(tx, { leadId: id, id: newId(), userId, authorId: author.id, text, createdAt: at });
  }
}

/** The first demo participant is on the first partner's staff, and has shared their details with the second. */
export async function addSamplePartners(ctx: Context, sample: SampleForum): Promise<void> {
  const { now, people, participants } = sample;
  const [ground] = await listFloors(ctx, null);
  const { panel } = await sampleLiveSessions(ctx, sample);
  const crowd = people.slice(30).filter(({ role }) => role === 'participant');

  for (const [order, { name, tier, about, mark }] of PARTNERS.entries()) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${mark}</svg>`;
    const logo = await encodeImage(svg, { maxEdge: 192 });
    const staff = people.filter(({ role, organisation }) => role === 'partner' && organisation === name);
    if (order === 0) staff.unshift(participants[0]);
    const hasBooth = ground !== undefined && staff.length > 0;
    await ctx.write(async (tx) => {
      const id = newId();
      await insertPartner(tx, {
        ...{ id, name, tier, order, description: `${about}\n\n(A fictional partner.)` },
        links: JSON.stringify([
          { title: 'Website', url: `https://example.org/${name.toLowerCase().replace(' ', '-')}` },
        ]),
        logoId: await storeImage(tx, logo),
        booth: hasBooth ? `A${order + 1}` : null,
        pin: hasBooth
          ? JSON.stringify({ floorId: ground.id, x: order < 2 ? 0.44 : 0.6, y: 0.86 - order * 0.15 })
          : null,
      });
      await addStaff(tx, id, staff);
      if (order === 0) await insertPresentation(tx, { partnerId: id, sessionId: panel });
      for (const { id: userId } of crowd.slice(order * 12)) await insertVisit(tx, { partnerId: id, userId });
      const leads = crowd.slice(order * 12, order * 10 + 7);
      if (staff[0]) await addLeads(tx, id, staff[0], order === 1 ? [participants[0], ...leads] : leads, now);
      await recordChanges(ctx, tx, 'partners', [id]);
    });
  }
}
