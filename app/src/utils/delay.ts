export const delay = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/** From half to one and a half times `ms`, so that a hall of phones does not act at once. */
export const spread = (ms: number): number => ms * (0.5 + Math.random());
