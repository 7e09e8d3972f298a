import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';

const HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255]);
/** An empty last block, which ends a deflate stream. */
const LAST_BLOCK = Buffer.from([3, 0]);

const deflated = new WeakMap<Buffer, Promise<Buffer>>();

/** Blocks that end on a byte boundary and are not the last, so that others can follow them. */
function blocksOf(part: Buffer): Promise<Buffer> {
  const blocks = deflated.get(part) ?? promisify(deflateRaw)(part, { finishFlush: constants.Z_SYNC_FLUSH });
  deflated.set(part, blocks);
  return blocks;
}

/** The gzip (RFC 1952) of all parts in a row. A part is compressed once, however many answers it is in. */
export async function joinedGzip(parts: Buffer[]): Promise<Buffer> {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(parts.reduce((sum, part) => crc32(part, sum), 0));
  trailer.writeUInt32LE(
    parts.reduce((bytes, { length }) => bytes + length, 0),
    4,
  );
  return Buffer.concat([HEADER, ...(await Promise.all(parts.map(blocksOf))), LAST_BLOCK, trailer]);
}
