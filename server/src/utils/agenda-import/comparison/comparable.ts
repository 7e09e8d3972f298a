import { createHash } from 'node:crypto';

/** A title or name as matching compares it: case and spacing do not count. */
export const nameKey = (name: string | null): string =>
  (name ?? '').toLowerCase().replace(/\s+/g, ' ').trim();

/** Stands in for long text in the record of an import, which only needs to know whether it changed. */
export const digestOf = (text: string): string =>
  createHash('sha256').update(text).digest('base64url').slice(0, 22);

/** A person in the record of a session. Only digests, so that deleting the speaker leaves no name behind. */
export const personDigests = ({
  key,
  name,
}: {
  key: string;
  name: string;
}): { key: string; name: string } => ({
  key: digestOf(key),
  name: digestOf(nameKey(name)),
});
