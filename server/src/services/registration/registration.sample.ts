import { HOUR, MINUTE } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { addSampleAction } from '../audit/audit.sample';
import { upsertEntries } from './participant-import.queries';

/** Fictional people who are registered and have not signed in, for the help desk to find. */
const EXPECTED = [
  ['Anneliese Kröger', 'Weser Freight Rail'],
  ['Bartłomiej Wójcik', 'Vistula Lagoon Trust'],
  ['Célia Gonçalves', 'Douro Ferries'],
  ['Dağhan Öztürk', 'Marmara Pilots'],
  ['Eilidh MacAskill', 'Minch Tidal Power'],
  ['Nguyễn Thị Lan', 'Red River Logistics'],
  ['Óscar Ibáñez', 'Cantabrian Shipyards'],
  ['Þórunn Sævarsdóttir', 'North Fjord Harbours'],
] as const;

export function addSampleRegistrants(ctx: Context, { now, organiser, people }: SampleForum): Promise<void> {
  const entries = EXPECTED.map(([name, organisation], index) => ({
    ...{ name, organisation, title: null, byHand: [], role: 'participant' as const },
    email: `guest${index + 1}@example.org`,
  }));
  const total = people.length + entries.length;
  const log = [
    [
      50 * HOUR,
      'participants.imported',
      `Imported ${total} people: ${total - 1} new, 0 changed. Rows skipped: 2.`,
    ],
    [26 * HOUR, 'person.signed-in', `Showed a one-time sign-in for ${people.at(-1)?.email}.`],
    [40 * MINUTE, 'person.added', `Added ${entries.at(-1)?.email} as participant.`],
  ] as const;
  return ctx.write(async (tx) => {
    await upsertEntries(tx, entries, now);
    for (const [ago, action, detail] of log) {
      await addSampleAction(tx, { at: now - ago, actorEmail: organiser.email, action, detail });
    }
  });
}
