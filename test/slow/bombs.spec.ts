import { writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { gzipSync } from 'node:zlib';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { usageOf } from '../../bench/support/usage';
import { within } from '../../server/src/lib/concurrency/within';
import type { Client } from '../support/client';
import { frabSchedule } from '../support/frab-schedule';
import { temporaryFolder } from '../support/temporary';
import { useForum } from '../support/use-forum';
import { startVendor } from '../support/vendor';
import { svg, workbook } from './support/sound-files';

const MEGABYTE = 1024 * 1024;
/** The server is killed past this, as a container with this much memory would be. */
const CAP_MEGABYTES = 1024;
/** Generous for a busy machine, and far short of what any of these would take if it were worked through. */
const HANG = 60_000;
const IMPORTS = ['POST /import/agenda', 'POST /import/participants'] as const;

const forum = useForum({ serve: false });
let node: Awaited<ReturnType<typeof forum.spawn>>;
let organiser: Client;
let watchdog: NodeJS.Timeout;

const participants = async (count: number) =>
  (await forum.addPeople(count)).map(({ token }) => forum.client(token, node.url));
const upload = (client: Client, key: Parameters<Client['try']>[0], content: string | Uint8Array) =>
  within(HANG, client.try(key, { file: { name: 'upload', content } })).then(({ status }) => status);
const expectRefused = (statuses: unknown[], label = '') =>
  expect(
    statuses.filter((status) => !/^(4\d\d|closed)$/.test(String(status))),
    label,
  ).toEqual([]);

/** Sends with no declared length. A server that refuses part-way may close before its answer is read. */
function stream(client: Client, line: string, type: string, pieces: Iterable<string | Buffer>) {
  const [method, path] = line.split(' ');
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': type };
  const outcome = new Promise<number | string | undefined>((resolve) => {
    const sending = request(`${node.url}/api${path}`, { method, headers, agent: false }, ({ statusCode }) => {
      resolve(statusCode);
      sending.destroy();
    });
    Readable.from(pieces).pipe(sending.on('error', () => resolve('closed')));
  });
  return within(HANG, outcome);
}

/** Making a bomb can hold this process for longer than the server keeps an idle connection. */
const noticeClosedConnections = () => setImmediate().then(() => setImmediate());

const filler = (megabytes: number) => Array<Buffer>(megabytes).fill(Buffer.alloc(MEGABYTE, 'a'));
const streamFile = (client: Client, line: string, megabytes: number) =>
  stream(client, line, 'multipart/form-data; boundary=b', [
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
    ...filler(megabytes),
    '\r\n--b--\r\n',
  ]);

beforeEach(async () => {
  node = await forum.spawn();
  onTestFinished(async () => void (await node.stop('SIGKILL')));
  organiser = forum.client(forum.organiser.token, node.url);
  watchdog = setInterval(() => usageOf(node.child.pid!).rssMb > CAP_MEGABYTES && node.stop('SIGKILL'), 20);
  node.child.once('exit', () => clearInterval(watchdog));
});

afterEach(async () => {
  expect(node.child.signalCode ?? node.child.exitCode, 'how the server ended').toBeNull();
  expect(node.output()).not.toContain('"level":"error"');
  await organiser.call('GET /sessions');
  expect(usageOf(node.child.pid!).peakRssMb).toBeLessThan(CAP_MEGABYTES);
});

it('refuses oversized and deeply nested bodies, many at once', async () => {
  const json = (line: string, pieces: (string | Buffer)[]) =>
    stream(organiser, line, 'application/json', pieces);
  const bodies = [
    ['{"name":"', ...filler(200)],
    ['['.repeat(400_000), ']'.repeat(400_000)],
    ['{"constructor":'.repeat(50_000), '1', '}'.repeat(50_000)],
    [JSON.stringify({ meetingPoints: Array(400_000).fill(0) })],
    [gzipSync(Buffer.alloc(200 * MEGABYTE))],
  ];
  const lines = ['PATCH /forum', 'POST /auth/link', 'PATCH /me'];
  const sent = lines.flatMap((line) => bodies.flatMap((body) => [1, 2, 3].map(() => json(line, body))));
  expectRefused(await Promise.all(sent));
});

it('refuses oversized files, and more at once than it has room for', async () => {
  expectRefused(await Promise.all(IMPORTS.map((line) => streamFile(organiser, line, 300))));
  const crowd = (await participants(20)).flatMap((person) => [person, person, person, person]);
  expectRefused(await Promise.all(crowd.map((person) => streamFile(person, 'PUT /me/photo', 19))));
  const photo = await sharp(Buffer.from(svg('')))
    .png()
    .toBuffer();
  await expect.poll(() => upload(crowd[0]!, 'PUT /me/photo', photo)).toBe(200);
});

it('expands no entity, and fetches nothing that a file points to', async () => {
  const bystander = await startVendor(() => ({ status: 200, body: 'planted' }));
  onTestFinished(bystander.stop);
  const [text, image] = ['planted.txt', 'planted.png'].map((name) => join(temporaryFolder(), name));
  writeFileSync(text!, 'planted');
  await sharp(Buffer.from(svg('<rect width="400" height="300" fill="red"/>'))).toFile(image!);

  const laughs = Array.from({ length: 10 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`).join(
    '',
  );
  const doctypes = [
    `<!ENTITY e0 "planted">${laughs}`,
    ...[bystander.url, pathToFileURL(text!)].map((url) => `<!ENTITY e10 SYSTEM "${url}">`),
  ];
  const parts = unzipSync(
    await workbook([
      ['email', 'name'],
      ['a@example.org', 'TITLE'],
    ]),
  );
  for (const doctype of doctypes.map((entities) => `<!DOCTYPE x [${entities}]>`)) {
    const armed = (xml: string) => xml.replace('?>', `?>${doctype}`).replace('TITLE', '&e10;');
    const strings = strToU8(armed(Buffer.from(parts['xl/sharedStrings.xml']!).toString()));
    const statuses = await Promise.all([
      upload(organiser, IMPORTS[0], armed(frabSchedule([{ title: 'TITLE', date: '2027-05-04T09:00:00Z' }]))),
      upload(organiser, IMPORTS[1], zipSync({ ...parts, 'xl/sharedStrings.xml': strings })),
      upload(organiser, 'PUT /forum/logo', svg('<text>&e10;</text>', doctype)),
    ]);
    expect(Math.max(...statuses)).toBeLessThan(500);
  }
  const links = [bystander.url, pathToFileURL(image!), image].map(
    (url) => `<image href="${url}" width="400" height="300"/>`,
  );
  const content = svg(links.join(''));
  const { logoUrl } = await organiser.call('PUT /forum/logo', { file: { name: 'logo.svg', content } });
  const logo = await organiser.call('GET /images/:id', { params: { id: logoUrl.split('/').at(-1) } });
  expect((await sharp(logo).stats()).channels[0]!.max).toBe(0);
  await Promise.all([organiser.call('GET /sessions'), organiser.call('GET /desk/people')]);
  expect(JSON.stringify(organiser.answers)).not.toContain('planted');
  expect(bystander.requests).toEqual([]);
});

it('refuses files that nest, repeat or unpack without end, several at once', async () => {
  const parts = unzipSync(await workbook([['email']]));
  const withPart = (path: string, xml: string) => zipSync({ ...parts, [path]: strToU8(xml) }, { level: 1 });
  const sheet = (rows: string) =>
    withPart('xl/worksheets/sheet1.xml', `<worksheet><sheetData>${rows}</sheetData></worksheet>`);
  const event = 'BEGIN:VEVENT\r\nUID:1\r\nSUMMARY:A\r\nDTSTART:20270504T090000Z\r\n';
  const bombs = {
    'nested XML': `<schedule>${'<a>'.repeat(2_000_000)}`,
    'wide XML': `<schedule>${'<a/>'.repeat(10_000_000)}</schedule>`,
    'nested JSON': `{"schedule":${'['.repeat(5_000_000)}${']'.repeat(5_000_000)}}`,
    'wide JSON': `{"sessions":[${'{},'.repeat(15_000_000)}{}]}`,
    'nested calendar': `BEGIN:VCALENDAR\r\n${'BEGIN:VEVENT\r\n'.repeat(500_000)}`,
    'a rule that never matches': `BEGIN:VCALENDAR\r\n${event}RRULE:FREQ=SECONDLY;BYMONTH=2;BYMONTHDAY=30\r\nEND:VEVENT\r\nEND:VCALENDAR`,
    'endless columns': `email${','.repeat(45 * MEGABYTE)}`,
    'endless rows': `email\n${'a\n'.repeat(22 * MEGABYTE)}`,
    'endless blank lines': `a@example.org${'\r'.repeat(45 * MEGABYTE)}`,
    'a workbook that unpacks to too much': sheet(' '.repeat(150 * MEGABYTE)),
    'far-apart cells': sheet('<row r="1000000"><c r="ALL1000000"><v>1</v></c></row>'),
    'cells without a place': sheet(`<row>${'<c><v>1</v></c>'.repeat(7_000_000)}</row>`),
    'endless shared strings': withPart(
      'xl/sharedStrings.xml',
      `<sst>${'<si><t>a</t></si>'.repeat(7_000_000)}</sst>`,
    ),
    'a nested sheet': sheet('<a>'.repeat(7_000_000)),
    gzip: gzipSync(Buffer.alloc(100 * MEGABYTE), { level: 1 }),
  };
  await noticeClosedConnections();
  for (const [name, content] of Object.entries(bombs)) {
    const answers = await Promise.all(
      IMPORTS.map((key) => within(HANG, organiser.try(key, { file: { name, content } }))),
    );
    // A file with nothing usable in it may also be answered with a report that says so.
    const taken = answers.filter(({ status, body }) => status >= 500 || body.added > 0);
    expect(taken, name).toEqual([]);
  }
});

it('refuses image bombs from several people at once, and goes on taking photos', async () => {
  const blank = (side: number) =>
    sharp({ create: { width: side, height: side, channels: 4, background: 'teal' } });
  const noise = '<feTurbulence baseFrequency="0.9" numOctaves="9"/>'.repeat(3000);
  const bombs = [
    await blank(12_000).png({ compressionLevel: 1 }).toBuffer(),
    await blank(8000).toColourspace('rgb16').png({ progressive: true, compressionLevel: 3 }).toBuffer(),
    svg(`<filter id="f">${noise}</filter><rect width="400" height="300" filter="url(#f)"/>`),
    svg('<g/>'.repeat(4_000_000)),
    svg('').replace('400', '9999999'),
  ];
  const [guest, ...senders] = await participants(bombs.length + 1);
  const refusals = Promise.all(bombs.map((bomb, index) => upload(senders[index]!, 'PUT /me/photo', bomb)));
  expect(await upload(guest!, 'PUT /me/photo', await blank(900).jpeg().toBuffer())).toBe(200);
  expectRefused(await refusals);
  expect(await upload(guest!, 'PUT /me/photo', await blank(7000).jpeg().toBuffer())).toBe(200);
});
