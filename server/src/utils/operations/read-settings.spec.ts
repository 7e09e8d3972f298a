import { expect, test } from 'vitest';
import { readSettings } from './read-settings';

test('the defaults keep to loopback, and empty values count as unset', () => {
  expect(readSettings({ PORT: '', SMTP_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    publicUrl: 'http://127.0.0.1:8080',
    trustProxy: false,
    smtpUrl: null,
    oneSignal: null,
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ PUBLIC_URL: 'forum.example.org' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'http://forum.example.org', SMTP_URL: 'smtp://127.0.0.1' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.org/forum', SMTP_URL: 'smtp://127.0.0.1' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://forum.example.org' }, 'SMTP_URL'],
  [{ SMTP_URL: 'mail.example.org:25' }, 'SMTP_URL'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL'],
  [{ MAIL_RATE: '0' }, 'MAIL_RATE'],
  [{ MAIL_FROM: 'The forum' }, 'MAIL_FROM'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY'],
  [{ ONESIGNAL_APP_ID: 'app' }, 'ONESIGNAL_APP_ID'],
  [{ ONESIGNAL_API_URL: 'http://push.example.org' }, 'ONESIGNAL_API_URL'],
])('%o is refused by naming %s', (env, name) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name} .*must `));
});
