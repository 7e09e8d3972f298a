import { defineCustomElements } from '@ionic/pwa-elements/loader';
import type { PlainKey } from '@core/types/messages/phrase';
import { t } from '../i18n/wording';
import { type CameraTrouble, troubleOf } from './camera-trouble';

const TROUBLES: Record<CameraTrouble, PlainKey> = {
  denied: 'viewfinder.denied',
  missing: 'viewfinder.missing',
  failed: 'viewfinder.failed',
};

/** By default the viewfinder says "No camera found", in English, for every error. */
function explainTrouble(event: Event): void {
  const viewfinder = event.target as Element;
  if (viewfinder.localName !== 'pwa-camera-modal-instance') return;
  Object.assign(viewfinder, {
    noDevicesText: t(TROUBLES[troubleOf((event as CustomEvent).detail)]),
    noDevicesButtonText: t('viewfinder.chooseImage'),
  });
}

/** Gives the camera plugin a viewfinder in a browser. */
export async function prepareWebCamera(): Promise<void> {
  document.addEventListener('noDeviceError', explainTrouble);
  await defineCustomElements(window);
}
