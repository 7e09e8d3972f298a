import { isIP } from 'node:net';
import * as z from 'zod';
import { invalid } from '@core/types/errors';
import type { Settings } from '../types/settings';
import { isLoopback } from './loopback';

const address = (protocol: RegExp, error: string): z.ZodOptional<z.ZodURL> =>
  z.url({ protocol, error, abort: true }).optional();

const isSafe = (url: string | undefined): boolean =>
  !url || new URL(url).protocol === 'https:' || isLoopback(new URL(url).hostname);
const UNSAFE = 'must start with https://, unless it is a loopback address';

const isProxy = (entry: string): boolean =>
  /^(loopback|linklocal|uniquelocal)$/.test(entry) || isIP(entry.replace(/\/\d{1,3}$/, '')) !== 0;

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
    throw invalid(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '));
  }
  const env = result.data;
  const localHost = env.HOST === '::1' ? '[::1]' : isLoopback(env.HOST) ? env.HOST : '127.0.0.1';
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://${localHost}:${env.PORT}`);
  if (!env.SMTP_URL && !isLoopback(publicUrl.hostname)) {
    throw invalid('SMTP_URL must be set when PUBLIC_URL is not a loopback address, or nobody can sign in.');
  }
  const { ONESIGNAL_APP_ID: appId, ONESIGNAL_API_KEY: apiKey } = env;
  if (!appId !== !apiKey) throw invalid('ONESIGNAL_APP_ID and ONESIGNAL_API_KEY must be set together.');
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
    bugsnagApiKey: env.BUGSNAG_API_KEY ?? null,
    metricsToken: env.METRICS_TOKEN ?? null,
    logLevel: env.LOG_LEVEL,
  };
}
