/** The same key for two people, whichever is named first. */
export const pairOf = (one: string, other: string): string => [one, other].sort().join(':');
