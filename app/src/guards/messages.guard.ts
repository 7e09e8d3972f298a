import type { CanActivateChildFn, CanActivateFn } from '@angular/router';
import { type CataloguePart, loadPart } from '../lib/i18n/wording';

/** Screens whose messages are all in the part `first`. */
const FIRST_SCREENS = /^\/(agenda|sign-in)([?#]|$)/;
const MANAGE_SCREENS = /^\/(manage|stage|setup|\w+\/moderate)([/?#]|$)/;

/** Holds a screen back until these parts of the catalogue are loaded. A failed download is handled by `LazyCode`. */
export const withMessages =
  (...parts: CataloguePart[]) =>
  (): Promise<boolean> =>
    Promise.all(parts.map(loadPart)).then(() => true);

/** Loads the parts of the catalogue that the screen at this address uses. */
export const messagesLoaded: CanActivateFn & CanActivateChildFn = (_route, { url }) => {
  if (FIRST_SCREENS.test(url)) return true;
  return MANAGE_SCREENS.test(url) ? withMessages('app', 'manage')() : withMessages('app')();
};
