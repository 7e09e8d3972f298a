const COLLAPSE_KEYS = 4;

/**
 * What Firebase, which carries OneSignal's and Chrome's pushes to Android, keeps for a phone that is offline:
 * every message with no collapse key, and the last one of each of at most four keys.
 */
export function keptWhileOffline<Message>(messages: Message[], keyOf: (message: Message) => unknown) {
  const newestKeys = [...new Set(messages.map(keyOf).filter(Boolean).reverse())].slice(0, COLLAPSE_KEYS);
  const kept = newestKeys.map((key) => messages.findLast((message) => keyOf(message) === key));
  return messages.filter((message) => !keyOf(message) || kept.includes(message));
}
