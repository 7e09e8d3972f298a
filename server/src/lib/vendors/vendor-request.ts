import { HOUR, SECOND } from '@core/types/limits/common';
import { PermanentFailure, RetryLater } from '../outbox/job';

export interface VendorAnswer {
  status: number;
  text: string;
}

export interface VendorRequest extends Pick<RequestInit, 'method' | 'headers' | 'body'> {
  timeout: number;
  /** Statuses outside 2xx that the caller deals with. */
  accept?: number[];
}

/** Calls a vendor from a job. The type of a thrown error tells the outbox to wait, retry or give up. */
export async function callVendor(
  vendor: string,
  url: string,
  { timeout, accept = [], ...request }: VendorRequest,
): Promise<VendorAnswer> {
  const unreachable = (error: Error): never => {
    const reason = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.message;
    throw new Error(`${vendor} cannot be reached: ${reason}`);
  };
  // A redirect could lead to a host that is not on the allow list.
  const options: RequestInit = { ...request, redirect: 'manual', signal: AbortSignal.timeout(timeout) };
  const response = await fetch(url, options).catch(unreachable);
  const { status } = response;
  const text = await response.text().catch(unreachable);
  if (response.ok || accept.includes(status)) return { status, text };

  const reason = `${vendor} answered ${status}: ${text.slice(0, 200)}`;
  if (status < 500 && status !== 429 && status !== 408) throw new PermanentFailure(reason);
  const pause = Number(response.headers.get('retry-after')) * SECOND;
  throw pause > 0 ? new RetryLater(reason, Math.min(pause, HOUR)) : new Error(reason);
}
