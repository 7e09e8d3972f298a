import type { Type } from '@angular/core';
import { idCardOutline, scanOutline, storefrontOutline } from 'ionicons/icons';
import { unsavedChanges } from '../../guards/unsaved-changes.guard';
import type { Feature } from '../../types/feature';

const entry = { label: 'menu.partners', icon: storefrontOutline, path: 'partners' } as const;
const leadWrites = (): Promise<Type<unknown>> => import('./lead-writes.service').then((m) => m.LeadWrites);

export const partnersFeature: Feature = {
  tabs: {
    more: [{ path: 'partners', loadComponent: () => import('./partners.page').then((m) => m.PartnersPage) }],
    manage: [
      {
        path: 'partners',
        loadComponent: () => import('./manage-partners.page').then((m) => m.ManagePartnersPage),
      },
      {
        path: 'partners/:id',
        loadComponent: () => import('./manage-partner.page').then((m) => m.ManagePartnerPage),
      },
    ],
  },
  details: [
    { path: 'partner/:id', loadComponent: () => import('./partner.page').then((m) => m.PartnerPage) },
    {
      path: 'edit-partner/:id',
      canDeactivate: [unsavedChanges],
      loadComponent: () => import('./partner-form.page').then((m) => m.PartnerFormPage),
    },
    {
      path: 'shared-details',
      loadComponent: () => import('./shared-details.page').then((m) => m.SharedDetailsPage),
    },
    { path: 'leads', loadComponent: () => import('./leads.page').then((m) => m.LeadsPage) },
    { path: 'lead/:id', loadComponent: () => import('./lead.page').then((m) => m.LeadPage) },
    { path: 'scan-leads/:id', loadComponent: () => import('./scan-leads.page').then((m) => m.ScanLeadsPage) },
  ],
  more: [
    { ...entry, group: 'menu.atForum', order: 30, hint: 'menu.partnersHint', optional: true },
    {
      group: 'menu.you',
      order: 24,
      label: 'menu.leads',
      hint: 'menu.leadsHint',
      icon: scanOutline,
      path: 'leads',
      optional: true,
    },
    {
      group: 'menu.you',
      order: 26,
      label: 'menu.sharedDetails',
      hint: 'menu.sharedDetailsHint',
      icon: idCardOutline,
      path: 'shared-details',
      optional: true,
    },
  ],
  manage: [
    {
      ...entry,
      group: 'menu.content',
      order: 40,
      hint: 'menu.managePartnersHint',
      covers: ['edit-partner', 'booth'],
    },
  ],
  writes: {
    'lead-scan': leadWrites,
    'lead-note': leadWrites,
    'partner-order': () => import('./partner-order.service').then((m) => m.PartnerOrder),
  },
  lifecycle: () => import('./partners.lifecycle').then((m) => m.PartnersLifecycle),
};
