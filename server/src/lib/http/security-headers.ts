import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';
import type { Settings } from '../../types/settings';

/** The camera scans badges and takes profile photos. */
const PERMISSIONS = 'camera=(self), microphone=(), geolocation=(), payment=(), usb=()';

/** Bugsnag posts to the second if the key starts with 00000. */
const BUGSNAG_HOSTS = ['https://notify.bugsnag.com', 'https://notify.bugsnag.smartbear.com'];

/** They never vary, so they are worked out once: Helmet would otherwise cost an eighth of a vote. */
export function securityHeaders(settings: Settings): Record<'pages' | 'api', OutgoingHttpHeaders> {
  const setHeaders = helmet({
    // Subdomains are left out, because the organiser may run other sites on them.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...(settings.bugsnagApiKey ? BUGSNAG_HOSTS : [])],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  const blank = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(blank.req, blank, () => undefined);
  const all = blank.getHeaders();
  return {
    pages: { ...all, 'permissions-policy': PERMISSIONS },
    // API answers are not rendered as pages, and the full set of headers would be larger than most of them.
    api: {
      'content-security-policy': "default-src 'none';frame-ancestors 'none'",
      'strict-transport-security': all['strict-transport-security'],
      'x-content-type-options': all['x-content-type-options'],
    },
  };
}
