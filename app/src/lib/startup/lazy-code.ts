import { inject, Injectable } from '@angular/core';
import { NavigationEnd, NavigationError, Router } from '@angular/router';
import { SECOND } from '@core/types/limits/common';
import { isImportFailure } from '../../utils/forms/import-failure';
import { Connectivity } from '../net/connectivity';
import { CrashReports } from './crash-reports';
import { Dialogs } from '../ui/dialogs';
import { t } from '../i18n/wording';

const RELOADED_AT = 'reloaded-for-code';
const RELOAD_GAP = 10 * SECOND;

/**
 * Code that fails to arrive: on a bad network before the service worker has saved it, or after an upgrade
 * of the server. A browser may remember the failure, and then only a reload fetches it again.
 */
@Injectable({ providedIn: 'root' })
export class LazyCode {
  private readonly connectivity = inject(Connectivity);
  private readonly dialogs = inject(Dialogs);
  private readonly errors = inject(CrashReports);
  private readonly router = inject(Router);
  private reloadOnNextScreen = false;

  watchNavigation(): void {
    this.errors.missedCode.subscribe(() => (this.reloadOnNextScreen = true));
    this.router.events.subscribe((event) => {
      if (event instanceof NavigationError) {
        if (isImportFailure(event.error)) void this.recoverScreen(event.url);
        else this.errors.handleError(event.error);
      }
      if (event instanceof NavigationEnd && this.reloadOnNextScreen && this.connectivity.online()) {
        reloadAt(event.urlAfterRedirects);
      }
    });
  }

  /** For background work: tries again once the server is in reach, and otherwise leaves it to a reload. */
  async load<Module>(importer: () => Promise<Module>): Promise<Module | undefined> {
    try {
      return await importer().catch(() => this.connectivity.whenOnline().then(importer));
    } catch (error) {
      if (!isImportFailure(error)) throw error;
      this.reloadOnNextScreen = true;
      return undefined;
    }
  }

  private async recoverScreen(url: string): Promise<void> {
    if (!this.router.navigated || this.router.url === '/') await this.connectivity.whenOnline();
    else await this.connectivity.check();

    if (this.connectivity.online()) reloadAt(url);
    else this.dialogs.toast(t('common.screenNotSaved'));
  }
}

/** Not twice in a row, in case the code is missing from the server too. */
function reloadAt(url: string): void {
  if (Date.now() - Number(sessionStorage.getItem(RELOADED_AT)) < RELOAD_GAP) return;
  sessionStorage.setItem(RELOADED_AT, String(Date.now()));
  history.replaceState(null, '', url);
  location.reload();
}
