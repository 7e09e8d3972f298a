import { parseCookie, type SetCookie, stringifySetCookie } from 'cookie';
import type { FastifyReply } from 'fastify';

/** The cookies of one request and its answer. */
export interface CookieJar {
  get(name: string): string | undefined;
  set(cookie: SetCookie): void;
}

export const cookieJar = (reply: FastifyReply): CookieJar => ({
  get: (name) => parseCookie(reply.request.headers.cookie ?? '')[name],
  set: (cookie) => void reply.header('set-cookie', stringifySetCookie(cookie)),
});
