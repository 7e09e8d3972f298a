import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { type CameraTrouble, troubleOf } from './camera-trouble';
import { delay } from '../net/delay';

const BETWEEN_FRAMES = 150;
const TICKET_FORMATS = ['aztec', 'code_128', 'data_matrix', 'pdf417'] as const;

/**
 * Shows the back camera in `video` and reads QR codes from it, until `signal` aborts or the camera fails.
 * With `tickets` it reads other barcodes too. It reads nothing while `onCode` is at work. Frames never leave the device.
 */
export async function watchForCodes(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (text: string) => Promise<void>,
  tickets = false,
): Promise<CameraTrouble | undefined> {
  let stream: MediaStream | undefined;
  try {
    // The library would fetch its decoder from a public CDN. New overrides also make it retry a failed load.
    prepareZXingModule({
      overrides: { locateFile: (file: string) => new URL(`scanner/${file}`, document.baseURI).href },
    });
    const detector = new BarcodeDetector({ formats: ['qr_code', ...(tickets ? TICKET_FORMATS : [])] });
    stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
    if (signal.aborted) return undefined;
    video.srcObject = stream;
    await video.play();
    while (!signal.aborted) {
      if (!stream.active) return 'failed';
      const [code] = await detector.detect(video);
      if (code && !signal.aborted) await onCode(code.rawValue);
      await delay(BETWEEN_FRAMES);
    }
    return undefined;
  } catch (error) {
    return signal.aborted ? undefined : troubleOf(error);
  } finally {
    for (const track of stream?.getTracks() ?? []) track.stop();
  }
}
