import type { ErrorBody } from '@core/types/errors';
import { t } from '../i18n/wording';

/** Any failed request or socket event. `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;
  /** Seconds until the same request may succeed. */
  readonly retryAfter?: number;

  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.error;
    this.fields = body.fields ?? {};
    this.retryAfter = body.retryAfter;
  }

  /** The same request may succeed later, so queued work should be kept. */
  get temporary(): boolean {
    // Not the server's verdict: some proxies answer 404 while it restarts. Only their size limit is final.
    if (this.code === 'server') return this.status !== 413;
    return this.status === 0 || this.status >= 500 || [401, 408, 429].includes(this.status);
  }
}

export const offlineError = (): ApiError =>
  new ApiError(0, { error: 'offline', message: t('common.offlineRetry') });

export const timeoutError = (): ApiError =>
  new ApiError(0, { error: 'timeout', message: t('common.loadFailed') });

export const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === 'object' && body !== null && 'error' in body;

export const hasCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** A sentence for people, whatever was thrown. */
export const messageOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && error.message ? error.message : t('common.failed');
