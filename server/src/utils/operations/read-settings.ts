import { isIP } from 'node:net';
import * as z from 'zod';
import type { Settings } from '../../types/settings';
import { isLoopback } from './loopback';
import { BROWSER_PUSH_HOSTS } from '../push/push-hosts';
import { CommandError } from '../../types/command-error';

const address = (protocol: RegExp, error: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error, abort: true }).optional();

const isSafe = (url: string | undefined): boolean =>
  !url || new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname);
const UNSAFE = 'must start with https://, unless it is a loopback address';

const isProxy = (entry: string): boolean =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0;

const listOf = (entry: RegExp, error: string): z.ZodOptional<z.ZodType<string[], string>> =>
  z
    .string()
    .transform((value) => value.split(/\s*,\s*/))
    .refine((entries) => entries.every((value) => entry.test(value)), error)
    .optional();

const SECONDS = 'must be a number of seconds, above 0 and at most 120';
const PORT = 'must be a whole number from 0 to 65535';
const RATE = 'must be a number of mails a second, above 0';

const environment = z.object({
  DATA_DIR: z.string().default('data'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(8080),
  PUBLIC_URL: address(/^https?$/, 'must be an address such as https://forum.example.org')
    .refine(isSafe, UNSAFE)
    .refine((url) => !url || new URL(url).href === `${new URL(url).origin}/`, 'must have no path'),
  TRUST_PROXY: z
    .string()
    .refine(
      (value) => /^(true|false|1|0)$/.test(value) || value.split(/\s*,\s*/).every(isProxy),
      'must be true, false, or the addresses of the proxies in front of the server',
    )
    .default('false'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
  SMTP_URL: address(/^smtps?$/, 'must be an address such as smtps://user:password@mail.example.org'),
  MAIL_FROM: z
    .string()
    .regex(/^([^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/, 'must be an e-mail address')
    .optional(),
  MAIL_RATE: z.coerce.number(RATE).positive(RATE).optional(),
  ONESIGNAL_APP_ID: z.string().optional(),
  ONESIGNAL_API_KEY: z.string().optional(),
  ONESIGNAL_API_URL: address(/^https?$/, 'must be an address').refine(isSafe, UNSAFE),
  WEB_PUSH_HOSTS: listOf(
    /^(\*\.)?[a-z0-9-]+(\.[a-z0-9-]+)*(:\d+)?$/,
    'must be lower-case hosts parted by commas, such as fcm.googleapis.com,*.push.apple.com',
  ),
  PUSH_TIMEOUT: z.coerce.number(SECONDS).positive(SECONDS).max(120, SECONDS).default(10),
  FETCH_HOSTS: listOf(
    /^([\w.-]+|\[[\da-f:]+\]):\d{1,5}$/i,
    'must be host:port pairs parted by commas, such as tickets.internal:443,10.0.0.5:8080',
  ),
  FETCH_PORTRAITS: z.enum(['all', 'listed'], 'must be all or listed').default('all'),
  FETCH_TIMEOUT: z.coerce.number(SECONDS).positive(SECONDS).max(120, SECONDS).default(30),
  IOS_APP_ID: z
    .string()
    .regex(
      /^[A-Z0-9]{10}\.[\w.-]+$/,
      'must be the team id and bundle id, such as A1B2C3D4E5.org.example.forum',
    )
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name, such as org.example.forum')
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/,
    'must be SHA-256 fingerprints as Play Console shows them (AB:CD:…), parted by commas',
  ),
  BUGSNAG_API_KEY: z.string().optional(),
  METRICS_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
});

/** `true` means proxies at private addresses: trusting any would let a client choose its own address. */
function readTrustProxy(value: string): Settings['trustProxy'] {
  if (value === 'true' || value === '1') return 'loopback,uniquelocal';
  return value === 'false' || value === '0' ? false : value;
}

/** Reads the environment, or refuses with a sentence that names the setting. Empty values count as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const result = environment.safeParse(
    Object.fromEntries(Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined])),
  );
  if (!result.success) {
    throw new CommandError(
      result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '),
    );
  }
  const env = result.data;
  const localHost = env.HOST === '::1' ? '[::1]' : isLoopback(env.HOST) ? env.HOST : '127.0.0.1';
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://${localHost}:${env.PORT}`);
  if (!env.SMTP_URL && !isLoopback(publicUrl.hostname)) {
    throw new CommandError(
      'SMTP_URL must be set when PUBLIC_URL is not a loopback address, or nobody can sign in.',
    );
  }
  const { ONESIGNAL_APP_ID: appId, ONESIGNAL_API_KEY: apiKey } = env;
  if (!appId !== !apiKey)
    throw new CommandError('ONESIGNAL_APP_ID and ONESIGNAL_API_KEY must be set together.');
  const { ANDROID_APP_ID: packageName, ANDROID_CERT_SHA256: fingerprints } = env;
  if (!packageName !== !fingerprints)
    throw new CommandError('ANDROID_APP_ID and ANDROID_CERT_SHA256 must be set together.');
  const apiUrl = (env.ONESIGNAL_API_URL ?? 'https://api.onesignal.com').replace(/\/$/, '');

  return {
    dataDir: env.DATA_DIR,
    host: env.HOST,
    port: env.PORT,
    publicUrl: publicUrl.origin,
    trustProxy: readTrustProxy(env.TRUST_PROXY),
    databaseUrl: env.DATABASE_URL ?? null,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom:
      env.MAIL_FROM ?? `no-reply@${isLoopback(publicUrl.hostname) ? 'localhost' : publicUrl.hostname}`,
    mailRate: env.MAIL_RATE ?? null,
    oneSignal: appId && apiKey ? { appId, apiKey, apiUrl } : null,
    webPushHosts: env.WEB_PUSH_HOSTS ?? BROWSER_PUSH_HOSTS,
    pushTimeout: Math.ceil(env.PUSH_TIMEOUT * 1000),
    fetchHosts: (env.FETCH_HOSTS ?? []).map((host) => host.toLowerCase()),
    fetchPortraits: env.FETCH_PORTRAITS,
    fetchTimeout: Math.ceil(env.FETCH_TIMEOUT * 1000),
    iosAppId: env.IOS_APP_ID ?? null,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : null,
    bugsnagApiKey: env.BUGSNAG_API_KEY ?? null,
    metricsToken: env.METRICS_TOKEN ?? null,
    logLevel: env.LOG_LEVEL,
  };
}
