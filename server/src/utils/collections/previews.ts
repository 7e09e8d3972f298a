import { hash } from 'node:crypto';
import type { HandEdit } from '@core/types/preview';
import { countOf } from '@core/utils/text/count-of';

/** Stands for what an action would do. Leave out of `effects` whatever differs between two runs, such as new ids. */
export const fingerprintOf = (effects: unknown): string =>
  hash('sha256', JSON.stringify(effects), 'base64url').slice(0, 22);

/** Collects the hand edits with which a file disagrees, and settles each: it stays unless the organiser named it. */
export class HandEdits {
  private readonly byId = new Map<string, HandEdit>();
  private readonly agreed: ReadonlySet<string>;

  constructor(replaceEdits: string[] = []) {
    this.agreed = new Set(replaceEdits);
  }

  /** Each once, also where a transaction was run again. */
  get found(): HandEdit[] {
    return [...this.byId.values()];
  }

  /** Whether the file's value is taken. The id covers both values, so an agreement ends when either changes. */
  replaces(ownerId: string, edit: Omit<HandEdit, 'id' | 'replaced'>): boolean {
    const id = fingerprintOf([ownerId, edit.field, edit.byHand, edit.inFile]);
    const replaced = this.agreed.has(id);
    this.byId.set(id, { ...edit, id, replaced });
    return replaced;
  }
}

/** For the organisers' log. Empty where the file disagreed with no hand edit. */
export function handEditsSentence(edits: HandEdit[]): string {
  const replaced = edits.filter((edit) => edit.replaced).length;
  return edits.length
    ? ` Kept ${countOf(edits.length - replaced, 'hand edit')} and replaced ${replaced}.`
    : '';
}
