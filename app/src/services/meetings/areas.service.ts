import { inject } from '@angular/core';
import type { MeetingArea } from '@core/types/api/meeting-areas';
import { loader, type Resource } from '../../lib/data/resource';
import { Api } from '../../lib/net/api';

/** The meeting areas, loaded afresh for the screen that asks. Call it in a field initialiser. */
export function loadAreas(): Resource<MeetingArea[]> {
  const api = inject(Api);
  return loader(() => api.call('GET /meeting-areas'));
}
