import { hash } from 'node:crypto';
import type { HandEdit } from '@core/types/preview';
import { type Phrase, phrase } from '@core/types/messages/phrase';
import type { Wording } from '@core/utils/i18n/wording';
import type { Disagreement, FoundEdit } from '../../types/hand-edit';

/** Stands for what an action would do. Leave out of `effects` whatever differs between two runs, such as new ids. */
export const fingerprintOf = (effects: unknown): string =>
  hash('sha256', JSON.stringify(effects), 'base64url').slice(0, 22);

/** Collects the hand edits with which a file disagrees, and settles each: it stays unless the organiser named it. */
export class HandEdits {
  private readonly byId = new Map<string, FoundEdit>();
  private readonly agreed: ReadonlySet<string>;

  constructor(replaceEdits: string[] = []) {
    this.agreed = new Set(replaceEdits);
  }

  /** Each once, also where a transaction was run again. */
  get found(): FoundEdit[] {
    return [...this.byId.values()];
  }

  /** Whether the file's value is taken. The id covers both values, so an agreement ends when either changes. */
  replaces(ownerId: string, edit: Disagreement): boolean {
    const id = fingerprintOf([ownerId, edit.field, edit.byHand, edit.inFile]);
    const replaced = this.agreed.has(id);
    this.byId.set(id, { ...edit, id, replaced });
    return replaced;
  }
}

export const wordedEdits = (edits: FoundEdit[], { say }: Wording): HandEdit[] =>
  edits.map((edit) => ({
    ...edit,
    field: say(edit.field),
    byHand: say(edit.byHand),
    inFile: say(edit.inFile),
  }));

/** An import's entry in the organisers' log, with the hand edits that its file disagreed with. */
export function withHandEdits(imported: Phrase, edits: FoundEdit[]): Phrase {
  const replaced = edits.filter((edit) => edit.replaced).length;
  return edits.length
    ? phrase('log.withHandEdits', { imported, kept: edits.length - replaced, replaced })
    : imported;
}
