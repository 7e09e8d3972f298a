import { Capacitor } from '@capacitor/core';
import { SIGN_IN_COOKIES } from '@core/types/sign-in-cookies';

const PREFIX = `${SIGN_IN_COOKIES.key}=`;

/** The readable one of the two cookies that restore a browser's sign-in. Without it the other is useless. */
export const signInCookie = {
  /** The native apps keep their storage, and call the server from another origin. */
  wanted: !Capacitor.isNativePlatform(),

  present: (): boolean => document.cookie.split('; ').some((cookie) => cookie.startsWith(PREFIX)),

  /** Needs no network. */
  remove(): void {
    if (this.present()) document.cookie = `${PREFIX}; Path=/; Max-Age=0`;
  },
};
