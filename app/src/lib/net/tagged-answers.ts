import type { AxiosRequestConfig, AxiosResponse } from 'axios';

const KEPT = 30;
/** These leave out what is unchanged by themselves. */
const HAVE_CURSORS = ['/sync', '/refresh'];

/** The latest GET answers with their ETags. The browser may not store them, and an unchanged one should cost no body. */
export class TaggedAnswers {
  private readonly answers = new Map<string, { tag: string; data: unknown }>();

  async revalidate(
    request: AxiosRequestConfig,
    send: (request: AxiosRequestConfig) => Promise<AxiosResponse>,
  ): Promise<AxiosResponse> {
    if (request.method !== 'GET' || HAVE_CURSORS.includes(request.url ?? '')) return send(request);

    const key = JSON.stringify([request.url, request.params, request.headers]);
    const known = this.answers.get(key);
    const response = await send({ ...request, headers: { ...request.headers, 'If-None-Match': known?.tag } });
    if (known && response.status === 304) response.data = structuredClone(known.data);

    this.answers.delete(key);
    const tag: unknown = response.headers['etag'];
    if (typeof tag === 'string') this.answers.set(key, { tag, data: structuredClone(response.data) });
    for (const oldest of [...this.answers.keys()].slice(0, -KEPT)) this.answers.delete(oldest);
    return response;
  }
}
