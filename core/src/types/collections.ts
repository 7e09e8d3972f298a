import type { AgendaCollections } from './api/agenda';
import type { EssentialsCollections } from './api/essentials';
import type { Forum } from './api/forum';
import type { PartnersCollections } from './api/partners';
import type { UpdatesCollections } from './api/updates';
import type { VenueCollections } from './api/venue';

/** The row of each collection that devices keep and refresh by changes. Every row has an `id`. */
export interface Collections
  extends
    AgendaCollections,
    EssentialsCollections,
    PartnersCollections,
    UpdatesCollections,
    VenueCollections {
  forum: Forum;
}

export type CollectionName = keyof Collections;
