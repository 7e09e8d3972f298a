/** Every form that edits or creates something. Each has a row in the browser tests' table of forms. */
export const FORM_NAMES = [
  'announcement',
  'desk-person',
  'essential',
  'floor',
  'group',
  'invitation',
  'link',
  'meeting',
  'moderator',
  'poll',
  'profile',
  'rating',
  'report',
  'reviewer',
  'room',
  'session',
  'session-type',
  'settings',
  'speaker',
  'suspension',
  'walk-in',
  'word-list',
] as const;

export type FormName = (typeof FORM_NAMES)[number];
