import { inject } from '@angular/core';
import type { Route } from '@angular/router';
import { easelOutline, listOutline, micOutline, pricetagsOutline } from 'ionicons/icons';
import { organiser } from '../../guards/role.guard';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import { Sync } from '../../lib/data/sync';
import type { Feature } from '../../types/feature';
import { AgendaPage } from './agenda.page';
import { Bookmarks } from '../programme/bookmarks.service';
import { DeviceLanguage } from '../../lib/i18n/device-language';

/** A saved programme is in the first frame, and an unsaved one downloads while that frame is built. */
function startLoading(): Promise<unknown> {
  inject(Bookmarks);
  return Promise.all([inject(Sync).started(), inject(DeviceLanguage).ready]);
}

/** Under every tab, so that an organiser can edit from wherever they see a mistake. */
const editor = (thing: string, loadComponent: Route['loadComponent']): Route[] =>
  [`new-${thing}`, `edit-${thing}/:id`].map((path) => ({
    path,
    loadComponent,
    canActivate: [organiser],
    canDeactivate: [unsavedChanges],
  }));

export const agendaFeature: Feature = {
  tabs: {
    // Not lazy: it is the first screen, and a second round trip would delay it.
    agenda: [{ path: '', component: AgendaPage, resolve: { started: startLoading } }],
    manage: [
      {
        path: 'sessions',
        loadComponent: () => import('./sessions-manage.page').then((m) => m.SessionsManagePage),
      },
      {
        path: 'speakers',
        loadComponent: () => import('./speakers-manage.page').then((m) => m.SpeakersManagePage),
      },
      {
        path: 'session-types',
        loadComponent: () => import('./session-types.page').then((m) => m.SessionTypesPage),
      },
      { path: 'rooms', loadComponent: () => import('./rooms-manage.page').then((m) => m.RoomsManagePage) },
    ],
  },
  details: [
    { path: 'session/:id', loadComponent: () => import('./session.page').then((m) => m.SessionPage) },
    { path: 'speaker/:id', loadComponent: () => import('./speaker.page').then((m) => m.SpeakerPage) },
    { path: 'line-up', loadComponent: () => import('./line-up.page').then((m) => m.LineUpPage) },
    {
      path: 'session-materials/:id',
      loadComponent: () => import('./session-materials.page').then((m) => m.SessionMaterialsPage),
    },
    ...editor('session', () => import('./session-edit.page').then((m) => m.SessionEditPage)),
    ...editor('speaker', () => import('./speaker-edit.page').then((m) => m.SpeakerEditPage)),
  ],
  more: [
    {
      group: 'menu.atForum',
      order: 5,
      label: 'menu.lineUp',
      hint: 'menu.lineUpHint',
      icon: micOutline,
      path: 'line-up',
    },
  ],
  manage: [
    {
      group: 'menu.programme',
      order: 10,
      label: 'menu.sessions',
      hint: 'menu.sessionsHint',
      icon: listOutline,
      path: 'sessions',
      covers: ['new-session', 'edit-session'],
    },
    {
      group: 'menu.programme',
      order: 20,
      label: 'menu.speakers',
      hint: 'menu.speakersHint',
      icon: micOutline,
      path: 'speakers',
      covers: ['new-speaker', 'edit-speaker'],
    },
    {
      group: 'menu.programme',
      order: 30,
      label: 'menu.rooms',
      hint: 'menu.roomsHint',
      icon: easelOutline,
      path: 'rooms',
    },
    {
      group: 'menu.programme',
      order: 35,
      label: 'menu.sessionTypes',
      hint: 'menu.sessionTypesHint',
      icon: pricetagsOutline,
      path: 'session-types',
    },
  ],
  writes: { star: () => import('../programme/bookmarks.service').then((m) => m.Bookmarks) },
  lifecycle: () => import('../programme/agenda.lifecycle').then((m) => m.AgendaLifecycle),
};
