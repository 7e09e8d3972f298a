import { randomUUID } from 'node:crypto';
import { keptWhileOffline } from './offline-phone';
import { startVendor, type VendorReply } from './vendor';

const APP_ID = '5eb5a37e-b458-11e3-ac11-000c2940e62c';
const API_KEY = 'os_v2_app_test';
const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

function objection(body: any) {
  const aliases = body.include_aliases?.external_id;
  if (body.app_id !== APP_ID) return 'app_id not found';
  if (!body.contents?.en) return 'Message Notifications must have English language content';
  if (body.target_channel !== 'push') return 'target_channel is required with include_aliases';
  if (!aliases?.length || aliases.length > 2000) return 'include_aliases takes 1 to 2,000 ids';
  if (body.idempotency_key && !UUID.test(body.idempotency_key)) return 'idempotency_key must be a UUID';
  if (body.collapse_id?.length > 64) return 'collapse_id is too long';
  if (Buffer.byteLength(JSON.stringify(body.data ?? {})) > 2048)
    return 'Data must be no more than 2048 bytes';
  if (body.ttl < 0 || body.ttl > 2_419_200) return 'ttl is out of range';
  return null;
}

const show = ({ headings, contents, data }: any): { title: string; body: string; path: string } => ({
  title: headings.en,
  body: contents.en,
  path: data.path,
});

/** A stand-in for OneSignal's REST API, after its documented rules and answers. */
export async function startOneSignal() {
  /** The bodies that it delivered; a repeated idempotency key delivers nothing. */
  const sent: any[] = [];
  const erased: string[] = [];
  const answered = new Map<string, VendorReply>();

  const vendor = await startVendor(({ method, url, headers }, bytes) => {
    if (headers.authorization !== `Key ${API_KEY}`)
      return { status: 403, body: { errors: ['Access denied.'] } };
    const alias = new RegExp(`^/apps/${APP_ID}/users/by/external_id/(.+)$`).exec(url!)?.[1];
    if (method === 'DELETE' && alias) return { status: erased.push(alias) && 202 };
    if (!url!.startsWith('/notifications')) return { status: 404, body: { errors: ['Not found'] } };
    if (method === 'GET') return { status: 200, body: { total_count: sent.length, notifications: [] } };

    const body = JSON.parse(bytes.toString());
    const error = objection(body);
    if (error) return { status: 400, body: { errors: [error] } };
    const key = body.idempotency_key ?? randomUUID();
    if (!answered.has(key)) {
      sent.push(body);
      answered.set(key, { status: 200, body: { id: randomUUID() } });
    }
    return answered.get(key)!;
  });

  const sentTo = (alias: string) => sent.filter((body) => body.include_aliases.external_id.includes(alias));

  return {
    ...vendor,
    env: { ONESIGNAL_APP_ID: APP_ID, ONESIGNAL_API_KEY: API_KEY, ONESIGNAL_API_URL: vendor.url },
    sent,
    erased,
    /** What the phones that logged in with this alias showed. */
    shownTo: (alias: string) => sentTo(alias).map(show),
    /** What an Android phone shows if it was offline while all of them were sent. */
    shownAfterOffline: (alias: string) =>
      keptWhileOffline(sentTo(alias), (body) => body.collapse_id).map(show),
  };
}
