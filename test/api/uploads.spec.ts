import { once } from 'node:events';
import { type IncomingMessage, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { useForum } from '../support/use-forum';

const forum = useForum();

test('an upload that is refused half-way gets its answer, and is hung up on', async () => {
  const upload = request(`${forum.url}/api/import/participants`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${forum.organiser.token}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  upload.write(
    '--b\r\ncontent-disposition: form-data; name="options"\r\n\r\n{oops\r\n' +
      '--b\r\ncontent-disposition: form-data; name="file"; filename="list.csv"\r\n\r\nemail\n',
  );
  const [answer] = (await once(upload, 'response')) as [IncomingMessage];
  expect([answer.statusCode, answer.headers.connection]).toEqual([400, 'close']);
  expect(await json(answer)).toMatchObject({ message: 'The field "options" must hold JSON.' });
  upload.destroy();
});
