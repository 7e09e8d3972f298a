import { inject, Injectable, untracked } from '@angular/core';
import type { TaggedList } from '@core/types/api/sync';
import { MINUTE, SECOND } from '@core/types/limits/common';
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';
import type { Answer, CallArguments, EndpointKey, UntypedOptions } from '../../types/api-call';
import { ApiError, isErrorBody, offlineError, timeoutError } from './api-error';
import { Clock } from './clock';
import { Connectivity } from './connectivity';
import { Credentials } from './credentials';
import { createHttp, serverTimeOf } from './http';
import { TaggedAnswers } from './tagged-answers';
import { t } from '../i18n/wording';
import { VIEW_AS_HEADER } from '@core/types/visibility';
import { viewedGroup } from './viewed-group';

const TIMEOUT = 15 * SECOND;
const FILE_TIMEOUT = 5 * MINUTE;
const SUSPICIOUSLY_SLOW = 2 * SECOND;

/** The REST client, typed from the contract. Every failure is an `ApiError`. */
@Injectable({ providedIn: 'root' })
export class Api {
  private readonly credentials = inject(Credentials);
  private readonly connectivity = inject(Connectivity);
  private readonly clock = inject(Clock);
  private readonly tagged = new TaggedAnswers();
  private client?: AxiosInstance;

  async call<Key extends EndpointKey>(key: Key, ...[options]: CallArguments<Key>): Promise<Answer<Key>> {
    const response = await this.exchange(requestFor(key, options as UntypedOptions | undefined));
    return (response.data === '' ? undefined : response.data) as Answer<Key>;
  }

  /** The answer of an endpoint that takes no input, with its `ETag`. */
  async getTagged(key: EndpointKey): Promise<TaggedList> {
    const { data, headers } = await this.exchange(requestFor(key));
    return { tag: String(headers['etag'] ?? ''), value: data };
  }

  /** The answer of a `file` endpoint, under the name that the server gave it. */
  async download<Key extends EndpointKey>(key: Key, ...[options]: CallArguments<Key>): Promise<File> {
    const request = requestFor(key, { timeoutMs: FILE_TIMEOUT, ...(options as UntypedOptions | undefined) });
    const response = await this.send({ ...request, responseType: 'blob' });
    const blob = response.data as Blob;
    const name = /filename="?([^";]+)/.exec(String(response.headers['content-disposition']))?.[1];
    return new File([blob], name ?? 'download', { type: blob.type });
  }

  /** Made on first use, which is after the first frame where the device has saved data. */
  private get http(): AxiosInstance {
    if (this.client) return this.client;
    this.client = createHttp();
    this.client.interceptors.request.use((request) => {
      const token = untracked(this.credentials.token);
      if (token) request.headers.set('Authorization', `Bearer ${token}`, false);
      // Signing out must work whichever group is viewed.
      if (viewedGroup && !request.url?.startsWith('/auth/'))
        request.headers.set(VIEW_AS_HEADER, viewedGroup.id);
      return request;
    });
    return this.client;
  }

  private async exchange(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const elapsed = stopwatch();
    const response = await this.tagged.revalidate(request, (conditional) => this.send(conditional));
    const serverTime = serverTimeOf(response);
    if (serverTime) this.clock.observe(serverTime, elapsed());
    return response;
  }

  private async send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const slow = setTimeout(() => this.connectivity.suspect(), SUSPICIOUSLY_SLOW);
    const response = await this.http
      .request(request)
      .catch((error: unknown) => Promise.reject(this.unanswered(error)))
      .finally(() => clearTimeout(slow));

    if (serverTimeOf(response)) this.connectivity.reportAnswer();
    else this.connectivity.suspect();
    if (response.status >= 400) throw await this.refusal(response);
    // A captive portal answers any address with its own page.
    if (String(response.headers['content-type']).startsWith('text/html')) throw offlineError();
    return response;
  }

  private unanswered(error: unknown): ApiError {
    if (isCancel(error)) return new ApiError(0, { error: 'cancelled', message: t('common.cancelled') });
    if (isAxiosError(error) && error.code === 'ECONNABORTED') {
      this.connectivity.suspect();
      return timeoutError();
    }
    this.connectivity.reportUnreachable();
    return offlineError();
  }

  private async refusal({ status, data, config }: AxiosResponse<unknown>): Promise<ApiError> {
    const body: unknown = data instanceof Blob ? await new Response(data).json().catch(() => null) : data;
    if (status >= 500 || !isErrorBody(body))
      return new ApiError(status, { error: 'server', message: t('common.loadFailed') });

    // A wrong link or code says nothing about the token that happened to travel with it.
    const aboutOwnToken =
      config.url !== '/auth/verify' && config.headers.Authorization === `Bearer ${this.credentials.token()}`;
    if (status === 401 && aboutOwnToken) this.credentials.refused.next();
    return new ApiError(status, body);
  }
}

/** The steady clock stands still while a phone sleeps, and the wall clock can be set back. */
function stopwatch(): () => number {
  const [steady, wall] = [performance.now(), Date.now()];
  return () => Math.max(performance.now() - steady, Date.now() - wall);
}

function requestFor(key: string, options: UntypedOptions = {}): AxiosRequestConfig {
  const { params = {}, query, body, file, signal, headers, timeoutMs, onProgress } = options;
  const [method, path = ''] = key.split(' ');
  return {
    method,
    url: path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? '')),
    params: query,
    data: file ? multipart(file, body) : body,
    signal,
    headers,
    timeout: timeoutMs ?? (file ? FILE_TIMEOUT : TIMEOUT),
    onUploadProgress: onProgress && (({ progress }): void => onProgress(progress ?? 0)),
  };
}

function multipart(file: Blob, options: unknown): FormData {
  const form = new FormData();
  if (options !== undefined) form.append('options', JSON.stringify(options));
  form.append('file', file);
  return form;
}
