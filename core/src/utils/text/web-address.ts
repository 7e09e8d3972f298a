/** The address as a browser writes it, if it is `http` or `https` and holds no credentials. */
export function webAddress(text: string, base?: string): string | undefined {
  if (!text.trim()) return undefined;
  try {
    const { protocol, username, password, href } = new URL(text.trim(), base);
    return /^https?:$/.test(protocol) && !username && !password ? href : undefined;
  } catch {
    return undefined;
  }
}
