import type { Page } from '@playwright/test';
import qrcode from 'qrcode';

/** Makes the page's camera film a canvas. Run it before the app loads. */
export const fakeCamera = (page: Page) =>
  page.addInitScript(`
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
    const pen = canvas.getContext('2d');
    const draw = () => {
      pen.fillStyle = '#888';
      pen.fillRect(0, 0, 640, 480);
      if (window.heldUp) pen.drawImage(heldUp, 170, 90, 300, 300);
    };
    navigator.mediaDevices.getUserMedia = async () => {
      setInterval(draw, 100);
      return canvas.captureStream();
    };`);

/** Holds a QR code in front of that camera. */
export async function holdUp(page: Page, text: string) {
  await page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      Object.assign(window, { heldUp: image });
    },
    await qrcode.toDataURL(text, { width: 300 }),
  );
}
