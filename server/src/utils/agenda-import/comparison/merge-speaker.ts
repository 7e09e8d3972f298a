import { phrase, type Text } from '@core/types/messages/phrase';
import type { KnownSpeaker, SpeakerOrigin, SpeakerValues } from '../../../types/import-plan';
import type { HandEdits } from '../../collections/previews';
import { digestOf } from './comparable';

type SpeakerRecord = SpeakerOrigin['imported'];
type Field = keyof SpeakerValues;

const LABELS: Record<Field, Text> = {
  name: phrase('importPlan.speakerName'),
  title: phrase('importPlan.speakerTitle'),
  organisation: phrase('importPlan.speakerOrganisation'),
  bio: phrase('importPlan.speakerBio'),
};

const isRecorded = (record: SpeakerRecord, field: Field, value: string | null): boolean =>
  field === 'bio' ? digestOf(value ?? '') === record.bioDigest : (value || null) === (record[field] || null);

/** A blank in the file erases nothing, so it leaves the earlier record too. */
export const speakerRecord = (
  { name, title, organisation, bio }: SpeakerValues,
  base?: SpeakerRecord,
): SpeakerRecord => ({
  name,
  title: title || (base?.title ?? null),
  organisation: organisation || (base?.organisation ?? null),
  bioDigest: !bio && base ? base.bioDigest : digestOf(bio),
});

/**
 * What the file changed since `base`. Someone met for the first time only has their blanks filled in, and a blank
 * in the file erases nothing, since some exports of the same conference leave bios out. A value that is in none of
 * `records`, those of all the speaker's sources, was set by hand.
 */
export function mergeSpeaker(
  current: KnownSpeaker,
  person: SpeakerValues,
  { base, records }: { base?: SpeakerRecord; records: SpeakerRecord[] },
  handEdits: HandEdits,
): { patch: Partial<SpeakerValues>; imported: SpeakerRecord } {
  const patch: Partial<SpeakerValues> = {};
  const imported = speakerRecord(person, base);
  const hold = (field: Field): void => void (imported.held = [...(imported.held ?? []), field]);
  for (const field of Object.keys(LABELS) as Field[]) {
    const [ours, inFile] = [current[field], person[field]];
    const wasHeld = base?.held?.includes(field);
    if (!inFile && wasHeld) hold(field);
    if (!inFile || inFile === ours) continue;
    if (base ? !wasHeld && isRecorded(base, field, inFile) : ours) continue;
    // Another source's blank does not explain a blank here, since it would have erased nothing.
    const byHand =
      base && (wasHeld || !(ours ? records : [base]).some((record) => isRecorded(record, field, ours)));
    const edit = {
      name: current.name,
      field: LABELS[field],
      byHand: ours || phrase('importPlan.none'),
      inFile,
    };
    if (byHand && !handEdits.replaces(current.id, edit)) hold(field);
    else patch[field] = inFile;
  }
  return { patch, imported };
}
