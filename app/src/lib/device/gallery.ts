import { Camera, CameraDirection, type MediaResult, MediaType } from '@capacitor/camera';
import { Capacitor } from '@capacitor/core';

export type Picked = Blob | 'cancelled' | 'denied' | 'not-an-image';

// The plugin's codes for refused access to the camera and to the gallery.
const DENIED = ['OS-PLUG-CAMR-0003', 'OS-PLUG-CAMR-0005'];
const LONGEST_SIDE = 4096;

/** Call it straight from a tap: a browser opens its file picker for nothing else. */
export const pickImage = (): Promise<Picked> =>
  read(Camera.chooseFromGallery({ limit: 1 }).then(({ results }) => results[0]));

export async function takePhoto(): Promise<Picked> {
  if (!Capacitor.isNativePlatform()) await (await import('./web-camera')).prepareWebCamera();
  return read(Camera.takePhoto({ cameraDirection: CameraDirection.Front, correctOrientation: true }));
}

async function read(choice: Promise<MediaResult | undefined>): Promise<Picked> {
  let result: MediaResult | undefined;
  try {
    result = await choice;
  } catch (error) {
    if (DENIED.includes((error as { code?: string }).code ?? '')) return 'denied';
    if (/cancel/i.test(String(error)) || (error as { code?: string }).code === 'OS-PLUG-CAMR-0020')
      return 'cancelled';
    throw error;
  }
  // In a browser, the plugin leaves out a file that is neither a picture nor a video.
  if (!result && Capacitor.isNativePlatform()) return 'cancelled';
  if (!result?.webPath || result.type === MediaType.Video) return 'not-an-image';
  const image = await (await fetch(result.webPath)).blob();
  return Capacitor.isNativePlatform() && image.type !== 'image/png' ? toJpeg(image) : image;
}

/** iOS may hand over the original HEIC, which its web view can read and the server cannot. */
async function toJpeg(image: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
