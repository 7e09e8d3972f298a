import { DestroyRef, inject, Injectable } from '@angular/core';
import type { TaggedList } from '@core/types/api/sync';
import { PERSONAL_LISTS, type PersonalListName } from '@core/types/personal-lists';
import type { Answer } from '../../types/api-call';
import { Api } from '../net/api';
import { Retry } from '../net/retry';
import { DeviceCache } from '../storage/device-cache';
import { reloadWhen, Resource, type ResourceOptions } from './resource';

export type ListValue<Name extends PersonalListName> = Answer<(typeof PERSONAL_LISTS)[Name]>;

/** The personal part of one refresh. */
export interface ListsRefresh {
  tags: Record<string, string>;
  /** Takes the lists that changed. Resolves when every list shows its value or the error. */
  follow(answer: Promise<{ lists: Record<string, TaggedList> }>): Promise<unknown>;
}

/** The user's own lists that are in use. Each loads from its own endpoint, and `Sync` refreshes all together. */
@Injectable({ providedIn: 'root' })
export class PersonalLists {
  private readonly api = inject(Api);
  private readonly inUse = new Map<Pick<Resource<unknown>, 'follow'>, PersonalListName>();
  /** The server's last answer for each list, without the edits made on this device since. */
  private readonly answers = new Map<PersonalListName, TaggedList>();

  /** Call it in an injection context, which the list lives as long as. It does not load by itself. */
  open<Name extends PersonalListName>(
    name: Name,
    onChange: (value: ListValue<Name>) => void,
    { reloadOn = [] }: ResourceOptions = {},
  ): Resource<ListValue<Name>> {
    const retry = new Retry();
    const fetch = async (): Promise<ListValue<Name>> => {
      const answer = await retry.watch(this.api.getTagged(PERSONAL_LISTS[name]));
      return this.keep(name, answer) as ListValue<Name>;
    };
    const resource = new Resource(fetch, onChange);
    this.inUse.set(resource, name);
    inject(DestroyRef).onDestroy(() => this.inUse.delete(resource));
    reloadWhen(resource, [retry.due, ...reloadOn]);
    return resource;
  }

  beginRefresh(): ListsRefresh {
    const asked = [...this.inUse].map(([resource, name]) => ({
      resource,
      name,
      known: this.answers.get(name),
    }));
    return {
      tags: Object.fromEntries(asked.map(({ name, known }) => [name, known?.tag ?? ''])),
      follow: (answer) =>
        Promise.all(
          asked.map(({ resource, name, known }) =>
            // A list that was asked for with no tag is always in the answer.
            resource.follow(
              answer.then(({ lists }) => this.keep(name, (lists[name] ?? known) as TaggedList)),
            ),
          ),
        ),
    };
  }

  private keep(name: PersonalListName, answer: TaggedList): unknown {
    this.answers.set(name, answer);
    return answer.value;
  }
}

/** One of the user's own lists: shown from the device first, and refreshed whenever it may be stale. */
export function savedResource<Name extends PersonalListName>(
  name: Name,
  options?: ResourceOptions,
): Resource<ListValue<Name>> {
  const cache = inject(DeviceCache);
  const resource = inject(PersonalLists).open(name, (value) => void cache.set(name, value), options);
  void cache.get<ListValue<Name>>(name).then((saved) => resource.start(saved));
  return resource;
}
