import { inject } from '@angular/core';
import { type CanActivateFn, Router } from '@angular/router';
import { Credentials } from '../lib/net/credentials';

/** The screen to open after sign-in and profile set-up, unless it is the one they lead to anyway. */
const returnTo = (url: string): { next?: string } => (url === '/agenda' ? {} : { next: url });

export const signedIn: CanActivateFn = (_route, { url }) =>
  inject(Credentials).user() !== null ||
  inject(Router).createUrlTree(['/sign-in'], {
    queryParams: url.startsWith('/welcome') ? {} : returnTo(url),
  });

export const profileComplete: CanActivateFn = (_route, { url }) =>
  inject(Credentials).user()?.profileComplete ||
  inject(Router).createUrlTree(['/welcome'], { queryParams: returnTo(url) });
