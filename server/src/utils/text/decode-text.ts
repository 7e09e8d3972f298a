import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';

// What Excel and Notepad save. With more code pages to choose from, a short Western list is misread.
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252'];

/** The text of an uploaded file, without its byte-order mark. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes.length === 0) throw badFile(phrase('tableFile.empty'));
  const { encoding } = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length });
  if (!encoding) throw badFile(phrase('tableFile.unreadable'));
  return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
}
