import * as z from 'zod';

const MOST_REPLACED = 5000;

/** Added to the answer of a preview. It stands for all that the action would do. */
export const previewFields = { fingerprint: z.string() };

/** Added to the body of a previewed action, which answers 409 `preview_changed` if it would now do something else. */
export const asPreviewed = { fingerprint: z.string().max(64).optional() };

/** Something set by hand for which an imported file has another value. */
export const handEdit = z.object({
  id: z.string(),
  /** The session, speaker or person. */
  name: z.string(),
  field: z.string(),
  byHand: z.string(),
  inFile: z.string(),
  /** False unless the request named it in `replaceEdits`. */
  replaced: z.boolean(),
});
export type HandEdit = z.infer<typeof handEdit>;

export const importApproval = z.object({
  ...asPreviewed,
  /** The ids of the preview's `handEdits` that the file may replace. All others are kept. */
  replaceEdits: z.array(z.string().max(64)).max(MOST_REPLACED).optional(),
});
export type ImportApproval = z.infer<typeof importApproval>;
