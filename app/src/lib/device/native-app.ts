import { App } from '@capacitor/app';
import { StatusBar, Style } from '@capacitor/status-bar';

/** Above Ionic's router, at 0, which does nothing on a screen that a link opened; below its overlays, at 100. */
const BACK_PRIORITY = 1;

type BackEvent = CustomEvent<{ register(priority: number, handler: () => unknown): void }>;

/** Light text, since the header is dark in both themes. */
export const styleStatusBar = (): Promise<void> => StatusBar.setStyle({ style: Style.Dark });

/** The system holds a link that launched the app until this listens. */
export async function onLink(open: (url: URL) => void): Promise<void> {
  await App.addListener('appUrlOpen', ({ url }) => open(new URL(url)));
}

/** Android's back button and gesture, when no sheet or question is open. */
export function onBack(handler: () => unknown): void {
  // Ionic would ignore Back until a returned promise settles, also while a question about unsaved text is open.
  const run = (): void => void handler();
  document.addEventListener('ionBackButton', (event) =>
    (event as BackEvent).detail.register(BACK_PRIORITY, run),
  );
}

export const leaveApp = (): Promise<void> => App.minimizeApp();
