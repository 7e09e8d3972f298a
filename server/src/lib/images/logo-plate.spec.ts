import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodeImage } from './images';
import { plateIfDark } from './logo-plate';

const logo = (shapes: string) =>
  encodeImage(`<svg xmlns="http://www.w3.org/2000/svg" width="80" height="80">${shapes}</svg>`, {
    maxEdge: 80,
  });
const disc = (fill: string, radius = 30) => `<circle cx="40" cy="40" r="${radius}" fill="${fill}"/>`;

test('a dark logo with no ground gets a white one, and any other stays as it is', async () => {
  const plated = await plateIfDark(await logo(disc('#123')));
  expect(plated).toMatchObject({ width: 100, height: 100 });
  const corner = await sharp(plated.data).raw().toBuffer();
  expect(Math.min(...corner.subarray(0, 3))).toBeGreaterThan(250);

  const onOwnGround = '<rect width="80" height="80" fill="#123"/>';
  for (const shapes of [disc('#fff'), disc('#fc0'), disc('#123') + disc('#fff', 15), onOwnGround, '']) {
    const readable = await logo(shapes);
    expect(await plateIfDark(readable)).toBe(readable);
  }
});
