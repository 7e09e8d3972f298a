import { defineCustomElements } from '@ionic/pwa-elements/loader';
import { type CameraTrouble, troubleOf } from './camera-trouble';

const TROUBLES: Record<CameraTrouble, string> = {
  denied: 'The camera is not allowed. Allow it in your browser’s settings.',
  missing: 'No camera was found.',
  failed: 'The camera did not start. Another app may be using it.',
};

/** Left alone, the viewfinder says "No camera found" whatever went wrong. */
function explainTrouble(event: Event): void {
  const viewfinder = event.target as Element;
  if (viewfinder.localName !== 'pwa-camera-modal-instance') return;
  Object.assign(viewfinder, { noDevicesText: TROUBLES[troubleOf((event as CustomEvent).detail)] });
}

/** Gives the camera plugin a viewfinder in a browser. */
export async function prepareWebCamera(): Promise<void> {
  document.addEventListener('noDeviceError', explainTrouble);
  await defineCustomElements(window);
}
