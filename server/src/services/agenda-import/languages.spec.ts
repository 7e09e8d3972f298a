import { expect, it } from 'vitest';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

it.each([
  [
    'POST /import/agenda',
    'Title,Start,End\n,2027-05-04 09:00,10:00\nTides,2027-05-04 09:00,10:00',
    'It has no title.',
    'Der Titel fehlt.',
  ],
  [
    'POST /import/participants',
    'email\nnope\nada@example.org',
    'This is not an e-mail address.',
    'Das ist keine E-Mail-Adresse.',
  ],
] as const)(
  '%s words its preview for the caller, with one fingerprint',
  async (endpoint, content, english, german) => {
    const preview = (headers = {}) =>
      forum.organiser.call(endpoint, {
        file: { name: 'file.csv', content },
        query: { dryRun: true },
        headers,
      });
    const plain = await preview();
    expect(plain.problems).toMatchObject([{ reason: english }]);
    expect(await preview({ 'accept-language': 'de' })).toMatchObject({
      fingerprint: plain.fingerprint,
      problems: [{ reason: german }],
    });
  },
);
