/** The `viewBox` and path of a QR code in SVG, with its quiet zone. */
export interface QrDrawing {
  box: string;
  path: string;
}

export async function drawQr(value: string): Promise<QrDrawing> {
  const { default: qrcode } = await import('qrcode');
  const { size, data } = qrcode.create(value).modules;
  const squares = Array.from(data, (dark, at) =>
    dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  return { box: `-4 -4 ${size + 8} ${size + 8}`, path: squares.join('') };
}
