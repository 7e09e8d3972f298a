const PRIVATE: [pattern: RegExp, replacement: string][] = [
  [/(?<=:\/\/)[^\s/@]+@/g, '[login]@'],
  [/[^\s<>"'(]+@(?<!\[login\]@)[^\s<>"')]+/g, '[address]'],
  [/[\w-]{32,}/g, '[secret]'],
  // PostgreSQL and JSON.parse quote the value that they refuse.
  [/(?<=: |, (\.\.\.)?)".*/gs, '[value]'],
];
const LONGEST = 500;

/** An error's message as it may be logged: without logins, addresses, tokens or quoted input. */
export const scrub = (message: string): string =>
  PRIVATE.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    message.slice(0, LONGEST),
  );
