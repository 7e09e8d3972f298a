export const GROUP_LIMITS = {
  groups: 500,
  name: 60,
  /** Addresses in one bulk change. */
  addresses: 5000,
  membersPage: 50,
} as const;

/** Offered in the form, and given in turn to groups that name no colour. White text is readable on each. */
export const GROUP_COLOURS = [
  '#1f5fbf',
  '#b3261e',
  '#1b7340',
  '#7a3db8',
  '#a85400',
  '#0b7080',
  '#b0246f',
  '#4a5568',
] as const;
