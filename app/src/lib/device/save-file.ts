import { Capacitor } from '@capacitor/core';
import { MINUTE } from '@core/types/limits/common';

/** Hands a file to the user: a download in a browser, the share sheet in the native apps. */
export async function saveFile(file: File): Promise<void> {
  if (Capacitor.isNativePlatform()) return share(file);
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: file.name,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
}

async function share(file: File): Promise<void> {
  const [{ Directory, Filesystem }, { Share }] = await Promise.all([
    import('@capacitor/filesystem'),
    import('@capacitor/share'),
  ]);
  const { uri } = await Filesystem.writeFile({
    path: file.name.replace(/[/\\]/g, '-'),
    data: await toBase64(file),
    directory: Directory.Cache,
  });
  await Share.share({ title: file.name, files: [uri] }).catch((error: unknown) => {
    // The plugin rejects when the user closes the sheet.
    if (!/cancel/i.test(String(error))) throw error;
  });
}

const toBase64 = (file: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve((reader.result as string).replace(/^.*,/, ''));
    reader.onerror = (): void => reject(new Error('The file could not be read.'));
    reader.readAsDataURL(file);
  });
