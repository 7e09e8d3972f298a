import type { Context } from '../../lib/runtime/context';
import { addPage } from './essentials.service';
import { sampleAudience } from '../groups/groups.sample';

const PAGES: Record<string, string> = {
  'Wi-Fi':
    'Network: HarbourForum\nPassword: high-tide-27\n\nThe signal is best in the Main Hall and the café. The agenda, maps and these pages also work with no connection.',
  'Getting here':
    'The Old Customs House, 1 Quayside, Westhaven (a fictional venue).\n\nTram 4 stops at the door every six minutes. The ferry from Central Station takes twelve minutes and is free with your badge.\n\nThere is no car park. Bicycle racks are behind the building.',
  'Food and drink':
    'Coffee and tea are served all day in the Harbour Café, and lunch is on the ground floor. Every dish lists its allergens, and half are vegan.\n\nBring a bottle: there are taps on both floors.',
  Accessibility:
    'Both floors are step-free, with a lift beside the stairs. The Main Hall has a hearing loop and live captions.\n\nThe quiet room is on the first floor. Ask at the registration desk for anything else.',
  'Dress code': 'Come as you would to work. The evening reception is on the roof terrace, so bring a coat.',
  'Help and first aid':
    'The registration desk is staffed from 08:00 until the last session ends, and keeps lost property.\n\nIf the alarm sounds, leave by the nearest green sign and gather on the quay.',
};

export async function addSamplePages(ctx: Context): Promise<void> {
  for (const [title, body] of Object.entries(PAGES)) await addPage(ctx, { title, body });
  await addPage(ctx, {
    title: 'Press room',
    body: 'Desks, power and a wired network are behind the registration desk.\n\nAsk speakers before you record them.',
    groupIds: await sampleAudience(ctx.db, 'Press'),
  });
}
