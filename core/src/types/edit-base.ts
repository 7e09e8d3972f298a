import * as z from 'zod';

/** Added to the body of an edit, so that it cannot undo a change that its sender has not seen. */
export const editBase = {
  base: z.record(z.string(), z.unknown()).optional().meta({
    description:
      'For each field in this request, the value that you last read. If one has changed since, nothing is saved, and the answer is 409 `edit_conflict` with the stored values in `current`.',
  }),
};

/** The body of an edit: the fields to change, and what its sender last read in them. */
export type Edit<Patch> = Patch & { base?: Record<string, unknown> };
