/** Names an unsaved form, as in `Changes to the room “Hall A”`. */
export const draftLabel = (kind: string, name: string): string =>
  name.trim() ? `Changes to the ${kind} “${name.trim()}”` : `An unfinished ${kind}`;
