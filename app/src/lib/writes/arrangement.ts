import { ApplicationRef, inject } from '@angular/core';
import type { Text } from '@core/types/messages/phrase';
import type { Loadable } from '../../types/loadable';
import { WriteQueue } from './write-queue';

/** The order that an organiser gives to a list. */
export interface Arrangement {
  /** The ids in their new order, until the server has it. Reads a signal. */
  unsent(): readonly string[] | undefined;
  set(ids: string[]): void;
}

interface ArrangementOptions {
  label: Text;
  source: Loadable;
  save: (ids: string[]) => Promise<unknown>;
}

/** Call it in an injection context, from the service that `Feature.writes` names for `kind`. */
export function arrangement(kind: string, { label, source, save }: ArrangementOptions): Arrangement {
  const app = inject(ApplicationRef);
  const writes = inject(WriteQueue).register<string[]>(kind, {
    async send(_subject, ids) {
      await save(ids);
      await source.reload();
      // The list gets its rows as an input, so it has the saved order only after the next render.
      await app.whenStable();
    },
    refresh: () => source.reload(),
  });
  return { unsent: () => writes.unsent().get(''), set: (ids) => void writes.add('', ids, label) };
}
