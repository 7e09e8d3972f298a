import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { serverAddress } from './server-address';

export const createHttp = (): AxiosInstance =>
  axios.create({
    baseURL: `${serverAddress}/api`,
    validateStatus: null,
    // The service worker would turn a dead network into a 504. The native apps have none.
    headers: serverAddress ? {} : { 'ngsw-bypass': '1' },
  });

/** Every answer of the forum's server has this; one from a captive portal or a proxy does not. */
export const serverTimeOf = (response: AxiosResponse): number | undefined =>
  Number(response.headers['x-server-time']) || undefined;
