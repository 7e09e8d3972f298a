import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  verify,
  type ECDH,
} from 'node:crypto';
import { keptWhileOffline } from './offline-phone';
import { startVendor } from './vendor';

const hkdf = (secret: Buffer, salt: Buffer, info: Buffer | string, length: number) =>
  Buffer.from(hkdfSync('sha256', secret, salt, info, length));

/** RFC 8291, written apart from the library that encrypts. */
function decrypt(body: Buffer, browser: ECDH, auth: Buffer) {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]!);
  const record = body.subarray(21 + senderKey.length);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), browser.getPublicKey(), senderKey]);
  const secret = hkdf(browser.computeSecret(senderKey), auth, info, 32);
  const key = hkdf(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
  const cipher = createDecipheriv('aes-128-gcm', key, hkdf(secret, salt, 'Content-Encoding: nonce\0', 12));
  cipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([cipher.update(record.subarray(0, -16)), cipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
}

/** RFC 8292: a token for this service, signed with the key that the browser subscribed with. */
function isSigned(authorization: string, publicKey: string, audience: string) {
  const [, signed, claims, signature, key] =
    /^vapid t=([\w-]+\.([\w-]+))\.([\w-]+), k=(.+)$/.exec(authorization) ?? [];
  if (key !== publicKey) return false;
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) => part.toString('base64url'));
  const signer = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { aud, sub } = JSON.parse(Buffer.from(claims!, 'base64url').toString());
  const proof = Buffer.from(signature!, 'base64url');
  return (
    aud === audience &&
    /^(https|mailto):(?!.*localhost)/.test(sub) &&
    verify('sha256', Buffer.from(signed!), { key: signer, dsaEncoding: 'ieee-p1363' }, proof)
  );
}

const show = ({ notification: { title, body, data } }: any) => ({
  title,
  body,
  path: data.onActionClick.default.url,
});

/** A stand-in for a browser's push service, and for the browsers behind it. */
export async function startPushService() {
  const browsers = new Map<string, { ecdh: ECDH; auth: Buffer; publicKey: string; payloads: any[] }>();
  const topics = new Map<object, unknown>();

  const vendor = await startVendor(({ url, headers }, body) => {
    const browser = browsers.get(url!);
    if (!browser) return { status: 410 };
    if (!isSigned(headers.authorization ?? '', browser.publicKey, vendor.url)) return { status: 403 };
    if (!/^\d+$/.test(String(headers['ttl'])) || !/^[\w-]{1,32}$/.test(String(headers['topic'] ?? 'none')))
      return { status: 400 };
    if (body.length > 4096) return { status: 413 };
    browser.payloads.push(decrypt(body, browser.ecdh, browser.auth));
    topics.set(browser.payloads.at(-1), headers['topic']);
    return { status: 201 };
  });

  return {
    ...vendor,
    env: { WEB_PUSH_HOSTS: vendor.host },
    /** A new browser, subscribed with the server's public key. */
    subscribe(publicKey: string) {
      const path = `/push/${randomBytes(16).toString('hex')}`;
      const browser = {
        ecdh: createECDH('prime256v1'),
        auth: randomBytes(16),
        publicKey,
        payloads: [] as any[],
      };
      const keys = {
        p256dh: browser.ecdh.generateKeys('base64url'),
        auth: browser.auth.toString('base64url'),
      };
      browsers.set(path, browser);
      return {
        /** The body for `PUT /push/device`. */
        device: { channel: 'web' as const, endpoint: vendor.url + path, keys },
        /** Decrypted. */
        payloads: browser.payloads,
        shown: () => browser.payloads.map(show),
        /** What Chrome on Android shows if it was offline while all of them were sent. */
        shownAfterOffline: () =>
          keptWhileOffline(browser.payloads, (payload) => topics.get(payload)).map(show),
        unsubscribe: () => void browsers.delete(path),
      };
    },
  };
}
