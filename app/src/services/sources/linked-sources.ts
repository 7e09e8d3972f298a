import { inject } from '@angular/core';
import { NavigationEnd, Router } from '@angular/router';
import { filter, interval, merge } from 'rxjs';
import type { LinkedSource } from '@core/types/api/sources';
import { SECOND } from '@core/types/limits/common';
import { loader } from '../../lib/data/resource';
import { Api } from '../../lib/net/api';

/** The linked sources, loaded again on return to the screen at `path`, and every few seconds while it is open. */
export function linkedSources(path: () => string): ReturnType<typeof loader<LinkedSource[]>> {
  const [api, router] = [inject(Api), inject(Router)];
  const arrivals = router.events.pipe(filter((event) => event instanceof NavigationEnd));
  const whileOpen = merge(arrivals, interval(10 * SECOND)).pipe(filter(() => router.url === path()));
  return loader(() => api.call('GET /sources'), { reloadOn: [whileOpen] });
}
