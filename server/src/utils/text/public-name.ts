const ADDRESS = /[<([]?(?:mailto:)?([^\s<>()[\]@,;:]{1,64}@[^\s<>()[\]@,;]{1,254}\.\p{L}{2,24})[>)\]]?/gu;
const LONGEST = 2000;

/** Parts a name from the e-mail addresses in it, since everyone at the forum sees names. */
export function withoutAddress(written: string): { name: string; address?: string } {
  if (!written.includes('@')) return { name: written };
  const text = written.slice(0, LONGEST);
  const address = [...text.matchAll(ADDRESS)][0]?.[1];
  if (!address) return { name: written };
  return { name: text.replace(ADDRESS, ' ').replace(/^[\s,;:"'–-]+|[\s,;:"'–-]+$/g, ''), address };
}
