import { untracked } from '@angular/core';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { serverAddress } from './server-address';
import { wording } from '../i18n/wording';

export const createHttp = (): AxiosInstance => {
  const client = axios.create({
    baseURL: `${serverAddress}/api`,
    validateStatus: null,
    // The service worker would turn a dead network into a 504. The native apps have none.
    headers: serverAddress ? {} : { 'ngsw-bypass': '1' },
  });
  client.interceptors.request.use(
    (request) => {
      request.headers.set('accept-language', untracked(wording).locale);
      return request;
    },
    null,
    { synchronous: true },
  );
  return client;
};

/** Every answer of the forum's server has this; one from a captive portal or a proxy does not. */
export const serverTimeOf = (response: AxiosResponse): number | undefined =>
  Number(response.headers['x-server-time']) || undefined;
