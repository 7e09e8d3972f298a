import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const decoder = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'));
// Without its bytes the library would fetch the decoder from a public CDN.
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

/** The texts of all QR codes in a PNG. */
export async function readCodes(png: Buffer): Promise<string[]> {
  return (await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] })).map(({ text }) => text);
}
