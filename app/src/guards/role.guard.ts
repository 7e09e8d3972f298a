import { inject } from '@angular/core';
import { type CanActivateFn, Router } from '@angular/router';
import { Credentials } from '../lib/net/credentials';

export const organiser: CanActivateFn = () =>
  inject(Credentials).isOrganiser() || inject(Router).parseUrl('/agenda');

/** Organisers and door volunteers. */
export const desk: CanActivateFn = () =>
  inject(Credentials).worksDesk() || inject(Router).parseUrl('/agenda');
