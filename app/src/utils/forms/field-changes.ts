type Fields = Record<string, unknown>;

/** The touched fields of a form: what each showed before it was touched, and what it holds now. */
export type FieldChanges = Record<string, { base: unknown; mine: unknown }>;

/** Values are JSON, and those that are compared were built by the same code. */
export const sameValue = (one: unknown, other: unknown): boolean =>
  JSON.stringify(one) === JSON.stringify(other);

/** The entries of `after` that differ from `before`. */
export const differences = (before: Fields, after: Fields): Fields =>
  Object.fromEntries(Object.entries(after).filter(([field, value]) => !sameValue(before[field], value)));

/** Notes what the user did to a form that showed `before` and now holds `after`. */
export function withInput(changes: FieldChanges, before: Fields, after: Fields): FieldChanges {
  const entered = Object.entries(differences(before, after)).map(([field, mine]) => [
    field,
    { base: field in changes ? changes[field]?.base : before[field], mine },
  ]);
  return { ...changes, ...(Object.fromEntries(entered) as FieldChanges) };
}

/** The changes that a save would still have to make. */
export const pending = (changes: FieldChanges, stored: Fields): FieldChanges =>
  Object.fromEntries(
    Object.entries(changes).filter(([field, { mine }]) => field in stored && !sameValue(mine, stored[field])),
  );

/** What the form shows: the user's value in touched fields, and the stored one in the others. */
export const merged = <Values extends Fields>(changes: FieldChanges, stored: Values): Values => ({
  ...stored,
  ...Object.fromEntries(Object.entries(pending(changes, stored)).map(([field, { mine }]) => [field, mine])),
});

/** The fields that both the user and someone else changed, to different values. */
export const contested = (changes: FieldChanges, stored: Fields): string[] =>
  Object.entries(pending(changes, stored))
    .filter(([field, { base }]) => !sameValue(base, stored[field]))
    .map(([field]) => field);

/** What is left once `sent` was stored as `stored`: only what was typed while it was on its way. */
export const afterSave = (changes: FieldChanges, sent: Fields, stored: Fields): FieldChanges =>
  Object.fromEntries(
    Object.entries(pending(changes, sent)).map(([field, { mine }]) => [field, { base: stored[field], mine }]),
  );

/** The text in the touched fields, a paragraph for each. Fields that hold ids are left out. */
export const typedText = (changes: FieldChanges): string =>
  Object.entries(changes)
    .filter(([field]) => !/Ids?$/.test(field))
    .flatMap(([, { mine }]) => mine)
    .filter((value) => typeof value === 'string' && value.trim())
    .join('\n\n');
