import type { Route, Routes } from '@angular/router';
import { messagesLoaded } from './guards/messages.guard';
import { desk, organiser } from './guards/role.guard';
import { profileComplete, signedIn } from './guards/signed-in.guard';
import { afterTabSwitch } from './guards/tab-switch.guard';
import { accountFeature } from './services/account/account.routes';
import { agendaFeature } from './services/agenda/agenda.routes';
import { agendaImportFeature } from './services/agenda-import/agenda-import.routes';
import { auditFeature } from './services/audit/audit.routes';
import { checkInFeature } from './services/check-in/check-in.routes';
import { directMessagesFeature } from './services/direct-messages/direct-messages.routes';
import { essentialsFeature } from './services/essentials/essentials.routes';
import { forumFeature } from './services/forum/forum.routes';
import { groupsFeature } from './services/groups/groups.routes';
import { insightsFeature } from './services/insights/insights.routes';
import { liveHubFeature } from './services/live-hub/live-hub.routes';
import { assistantsFeature } from './services/assistants/assistants.routes';
import { meetingsFeature } from './services/meetings/meetings.routes';
import { registrationFeature } from './services/registration/registration.routes';
import { directoryFeature } from './services/directory/directory.routes';
import { partnersFeature } from './services/partners/partners.routes';
import { privacyFeature } from './services/privacy/privacy.routes';
import { pushFeature } from './services/push/push.routes';
import { plannerFeature } from './services/planner/planner.routes';
import { seatsFeature } from './services/seats/seats.routes';
import { sourcesFeature } from './services/sources/sources.routes';
import { updatesFeature } from './services/updates/updates.routes';
import { venueFeature } from './services/venue/venue.routes';
import { shellFeature } from './services/shell/shell.routes';
import { TabsComponent } from './services/shell/tabs.component';
import { type Feature, type Tab, TABS } from './types/feature';

/**
 * Every folder of `services`, in order. A feature imports only those before it, which `npm test` checks.
 * `{}` is a feature with no routes of its own.
 */
const featureOrder: Record<string, Feature> = {
  account: accountFeature,
  forum: forumFeature,
  audit: auditFeature,
  reminders: {},
  groups: groupsFeature,
  programme: {},
  push: pushFeature,
  safety: {},
  seats: seatsFeature,
  meetings: meetingsFeature,
  assistants: assistantsFeature,
  directMessages: directMessagesFeature,
  directory: directoryFeature,
  partners: partnersFeature,
  liveSession: {},
  polls: {},
  questions: {},
  chat: {},
  liveHub: liveHubFeature,
  sources: sourcesFeature,
  insights: insightsFeature,
  agenda: agendaFeature,
  planner: plannerFeature,
  agendaImport: agendaImportFeature,
  registration: registrationFeature,
  checkIn: checkInFeature,
  venue: venueFeature,
  updates: updatesFeature,
  essentials: essentialsFeature,
  privacy: privacyFeature,
  manage: {},
  shell: shellFeature,
};

export const features: Feature[] = Object.values(featureOrder);

const details = features.flatMap((feature) => feature.details ?? []);

/** A Manage screen is for organisers unless its route names a guard of its own. */
const organisersByDefault = (route: Route): Route => ({ canActivate: [organiser], ...route });

function tabRoute(tab: Tab): Route {
  const own = features.flatMap((feature) => feature.tabs?.[tab] ?? []);
  return tab === 'manage'
    ? { path: tab, canActivate: [desk], children: [...own.map(organisersByDefault), ...details] }
    : { path: tab, children: [...own, ...details] };
}

export const routes: Routes = [
  { path: '', pathMatch: 'full', redirectTo: 'agenda' },
  ...features
    .flatMap((feature) => feature.top ?? [])
    .map((route) => ({ ...route, canActivate: [...(route.canActivate ?? []), messagesLoaded] })),
  {
    path: '',
    component: TabsComponent,
    canActivate: [signedIn, profileComplete],
    canActivateChild: [messagesLoaded, afterTabSwitch],
    children: [
      ...TABS.map(tabRoute),
      {
        path: '**',
        loadComponent: () => import('./services/shell/not-found.page').then((m) => m.NotFoundPage),
      },
    ],
  },
];
