import { isLoopback } from '../operations/loopback';

/** The push services of Chrome, Safari, Firefox and Edge. */
export const BROWSER_PUSH_HOSTS = [
  'fcm.googleapis.com',
  '*.push.apple.com',
  'updates.push.services.mozilla.com',
  '*.notify.windows.com',
];

/**
 * The server posts to an address that a user gave, so only listed hosts will do. An entry without a port
 * means 443. Only a listed loopback host may go without TLS.
 */
export function isPushService(endpoint: string, hosts: string[]): boolean {
  if (!URL.canParse(endpoint)) return false;
  const { protocol, host, hostname, username, password } = new URL(endpoint);
  const secure = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  const listed = (entry: string): boolean =>
    entry.startsWith('*.') ? host.endsWith(entry.slice(1)) && !isLoopback(hostname) : host === entry;
  return secure && !username && !password && hosts.some(listed);
}
