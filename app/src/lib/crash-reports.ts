import { ErrorHandler, Injectable } from '@angular/core';
import { ReplaySubject } from 'rxjs';

const KEPT_UNTIL_STARTED = 10;

/** Angular's error handler. It logs as usual, and keeps errors for a reporter that loads later. */
@Injectable({ providedIn: 'root' })
export class CrashReports extends ErrorHandler {
  readonly errors = new ReplaySubject<unknown>(KEPT_UNTIL_STARTED);

  override handleError(error: unknown): void {
    super.handleError(error);
    this.errors.next(error);
  }
}
