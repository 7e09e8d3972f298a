import { ErrorHandler, Injectable } from '@angular/core';
import { ReplaySubject } from 'rxjs';
import { isImportFailure } from '../../utils/forms/import-failure';

const KEPT_UNTIL_STARTED = 10;

/** Angular's error handler. It logs as usual, and keeps errors for a reporter that loads later. */
@Injectable({ providedIn: 'root' })
export class CrashReports extends ErrorHandler {
  readonly errors = new ReplaySubject<unknown>(KEPT_UNTIL_STARTED);
  /** A plugin's own download failed. That is the network's doing, and `LazyCode` mends it. */
  readonly missedCode = new ReplaySubject<void>(1);

  override handleError(error: unknown): void {
    if (isImportFailure(error)) return this.missedCode.next();
    super.handleError(error);
    this.errors.next(error);
  }
}
