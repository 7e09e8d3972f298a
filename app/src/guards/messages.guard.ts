import { inject } from '@angular/core';
import type { CanActivateChildFn, CanActivateFn } from '@angular/router';
import { type CataloguePart, loadPart } from '../lib/i18n/wording';
import { DeviceLanguage } from '../lib/i18n/device-language';

/** The agenda waits for its messages in its resolver, so that they download beside the programme. */
const AGENDA = /^\/agenda([?#]|$)/;
const SIGN_IN = /^\/sign-in([?#]|$)/;
const MANAGE_SCREENS = /^\/(manage|stage|setup|\w+\/moderate)([/?#]|$)/;

/** Holds a screen back until these parts of the catalogue are loaded. A failed download is handled by `LazyCode`. */
export const withMessages =
  (...parts: CataloguePart[]) =>
  (): Promise<boolean> =>
    inject(DeviceLanguage)
      .ready.then(() => Promise.all(parts.map(loadPart)))
      .then(() => true);

/** Loads the parts of the catalogue that the screen at this address uses. */
export const messagesLoaded: CanActivateFn & CanActivateChildFn = (_route, { url }) => {
  if (AGENDA.test(url)) return true;
  if (SIGN_IN.test(url)) return withMessages()();
  return MANAGE_SCREENS.test(url) ? withMessages('app', 'manage')() : withMessages('app')();
};
