import type { Type } from '@angular/core';
import type { Routes } from '@angular/router';
import type { PlainKey } from '@core/types/messages/phrase';

export const TABS = ['agenda', 'live', 'people', 'updates', 'more', 'manage'] as const;
export type Tab = (typeof TABS)[number];

export const MORE_GROUPS = ['menu.atForum', 'menu.you', 'menu.groupSettings'] as const;
export const MANAGE_GROUPS = [
  'menu.onTheDay',
  'menu.programme',
  'menu.people',
  'menu.content',
  'menu.forum',
] as const;

export interface MenuEntry<Group extends PlainKey = PlainKey> {
  group: Group;
  /** Lower comes first within the group. */
  order: number;
  label: PlainKey;
  hint?: PlainKey;
  /** From `ionicons/icons`. */
  icon: string;
  /** Under the menu's tab, such as `meetings`. */
  path: string;
  /** Other paths on which the side menu marks this entry. */
  covers?: string[];
  /** Door volunteers see this Manage entry too. */
  desk?: boolean;
  /** A More entry that shows only while `Badges.offer` says so. */
  optional?: boolean;
}

/** A root service through which a feature works while none of its screens is open. */
export interface Lifecycle {
  /** Runs once, in an injection context, after the first screen. */
  start?(): void | Promise<void>;
  /** The token is gone, and the app is about to reload. May run although `start` never did. */
  afterSignOut?(): void | Promise<void>;
}

export type LazyLifecycle = () => Promise<Type<Lifecycle>>;

/** What a feature adds to the app. Its file is in the first download, so it imports screens lazily. */
export interface Feature {
  /** Screens of one tab; the path `''` is the tab's root. */
  tabs?: Partial<Record<Tab, Routes>>;
  /** Screens mounted under every tab, so that a link to them keeps its back button. */
  details?: Routes;
  /** Screens outside the tabs, open to anyone unless they name guards. */
  top?: Routes;
  more?: MenuEntry<(typeof MORE_GROUPS)[number]>[];
  manage?: MenuEntry<(typeof MANAGE_GROUPS)[number]>[];
  /** The service that registers each kind of queued write. It is loaded when such a write is found stored. */
  writes?: Record<string, () => Promise<Type<unknown>>>;
  /** Started for someone signed in, with a complete profile. */
  lifecycle?: LazyLifecycle;
  /** Started for anyone, also on the sign-in screen. */
  boot?: LazyLifecycle;
}
