import type { FastifyRequest } from 'fastify';
import { invalid, Refusal, tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits';
import type { Upload } from '../feature-shape';
import type { Hold } from './upload-room';

const NO_FILE = 'Send one file as multipart/form-data, in the field "file".';

async function readFile(stream: AsyncIterable<Buffer>, hold: Hold): Promise<Buffer> {
  const pieces: Buffer[] = [];
  for await (const piece of stream) {
    hold(piece.length);
    pieces.push(piece);
  }
  return Buffer.concat(pieces);
}

/** Reads the multipart field `file`, and the JSON in the field `options`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
  hold: Hold,
): Promise<{ file: Upload; options: unknown }> {
  const overLimit = tooLarge(`This file is larger than ${maxBytes / 1024 / 1024} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + SIZE_LIMITS.jsonBytes) throw overLimit;
  let file: Upload | undefined;
  let options: unknown = {};
  try {
    const limits = { fileSize: maxBytes, files: 1, fields: 5, fieldSize: SIZE_LIMITS.optionsBytes };
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file') {
        const bytes = await readFile(part.file, hold);
        if (part.file.truncated) throw overLimit;
        if (part.fieldname === 'file')
          file = { name: (part.filename ?? '').replace(/\p{Cc}/gu, '').slice(0, 200), bytes };
      } else if (part.fieldname === 'options') {
        options = typeof part.value === 'string' ? JSON.parse(part.value) : part.value;
      }
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if ((error as { code?: string }).code === 'FST_REQ_FILE_TOO_LARGE') throw overLimit;
    throw invalid(error instanceof SyntaxError ? 'The field "options" must hold JSON.' : NO_FILE);
  }
  if (!file) throw invalid(NO_FILE);
  return { file, options };
}
