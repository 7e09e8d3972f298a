import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand } from '../../../../test/support/command';
import { ORGANISER } from '../../../../test/support/forum';
import { freePort } from '../../../../test/support/free-port';
import { temporaryFolder } from '../../../../test/support/temporary';
import { ownForum } from '../../../../test/support/use-forum';
import { product } from '../../routes';
import { judgeOpenFiles } from '../../utils/operations/open-files';
import { doctor } from './doctor.service';

async function examine(env: Record<string, string>) {
  const lines: string[] = [];
  const well = await doctor(product, env, (line) => void lines.push(line));
  return { well, text: lines.join('\n') };
}

test('doctor passes a sound set-up, and names the setting behind each fault', async () => {
  const forum = await ownForum({ push: true });
  const env = { ...forum.env, PUBLIC_URL: forum.url };

  const sound = await runCommand(['doctor'], env);
  expect(sound.code).toBe(0);
  for (const line of [
    /ok +database +It holds Test Forum/,
    /ok +address/,
    /ok +mail/,
    /ok +push +OneSignal accepts/,
    /open files/,
  ]) {
    expect(sound.output).toMatch(line);
  }
  expect(forum.mail.received).toEqual([]);

  forum.mail.refuse = () => 550;
  await forum.nobody.call('POST /auth/link', { body: { email: ORGANISER } });
  await forum.ctx.outbox.flush();
  const closed = `someone:hunter2@127.0.0.1:${await freePort()}`;
  const broken = await examine({ ...env, SMTP_URL: `smtp://${closed}`, ONESIGNAL_API_KEY: 'wrong-key' });
  expect(broken.well).toBe(false);
  for (const line of [
    /fail +mail .*SMTP_URL/,
    /fail +push .*ONESIGNAL_API_KEY/,
    /mail jobs, 1 were given up.*550/,
  ]) {
    expect(broken.text).toMatch(line);
  }
  const unreachable = await examine({ ...env, DATABASE_URL: `postgres://${closed}/forum` });
  expect(unreachable.text).toMatch(/fail +database .*DATABASE_URL/);
  expect(broken.text + unreachable.text).not.toMatch(/hunter2|wrong-key/);
  expect(await runCommand(['doctor'], { PORT: 'many' })).toEqual({
    code: 1,
    output: expect.stringMatching(/fail +settings +PORT/),
  });
});

test('doctor creates nothing, and sees a folder that cannot be one', async () => {
  const folder = temporaryFolder();
  const env = { DATA_DIR: join(folder, 'data'), PORT: String(await freePort()) };
  expect(await examine(env)).toEqual({ well: true, text: expect.stringContaining('There is no forum yet') });
  expect(existsSync(env.DATA_DIR)).toBe(false);
  writeFileSync(env.DATA_DIR, '');
  expect(await examine(env)).toEqual({ well: false, text: expect.stringContaining('cannot be written to') });
});

test('the open-file limit is held against the participant list', () => {
  expect(judgeOpenFiles(1024, 0).verdict).toBe('warn');
  expect(judgeOpenFiles(20_000, 5000).verdict).toBe('ok');
  expect(judgeOpenFiles(20_000, 10_000)).toEqual({
    verdict: 'warn',
    text: expect.stringContaining('to 20500'),
  });
});

test('doctor fails where the mail server refuses the sender or will not relay, and delivers nothing', async () => {
  const forum = await ownForum({ env: { MAIL_FROM: 'Forum <forum@sender.example>' } });
  const mailLine = async () =>
    /.* mail {8}.*/.exec((await examine({ ...forum.env, PUBLIC_URL: forum.url })).text)![0];
  expect(await mailLine()).toMatch(/^ok/);
  forum.mail.refuse = () => 550;
  expect(await mailLine()).toMatch(/^ok/);
  forum.mail.policy = 'sender';
  expect(await mailLine()).toMatch(/^fail .*553 5\.7\.1.*Sender address rejected.*MAIL_FROM/);
  forum.mail.policy = 'relay';
  expect(await mailLine()).toMatch(/^fail .*554 5\.7\.1.*Relay access denied/);
  expect(forum.mail.received).toEqual([]);
});
