import type { Me } from '@core/types/api/account';

/** A profile as its form holds it. */
export type ProfileFields = Record<'displayName' | 'title' | 'organisation' | 'bio', string> &
  Pick<Me, 'directoryVisible' | 'meetingsEnabled' | 'shareContact' | 'conductAccepted'>;

export const fieldsOf = (me: Me): ProfileFields => ({
  displayName: me.displayName,
  title: me.title ?? '',
  organisation: me.organisation ?? '',
  bio: me.bio ?? '',
  directoryVisible: me.directoryVisible,
  meetingsEnabled: me.meetingsEnabled,
  shareContact: me.shareContact,
  conductAccepted: me.conductAccepted,
});
