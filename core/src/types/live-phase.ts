/** `grace` is the quarter of an hour after the end. `off` is a session with no live features. */
export type LivePhase = 'cancelled' | 'off' | 'early' | 'live' | 'grace' | 'over';
