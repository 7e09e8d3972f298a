import type { Me } from '@core/types/api/account';

/** A profile as its form holds it. */
export type ProfileFields = Record<
  'displayName' | 'title' | 'organisation' | 'bio' | 'country' | 'link',
  string
> &
  Pick<
    Me,
    'languages' | 'interests' | 'directoryVisible' | 'meetingsEnabled' | 'shareContact' | 'conductAccepted'
  >;

export const fieldsOf = (me: Me): ProfileFields => ({
  displayName: me.displayName,
  title: me.title ?? '',
  organisation: me.organisation ?? '',
  bio: me.bio ?? '',
  country: me.country ?? '',
  link: me.link ?? '',
  // A profile that 1.0.0 saved on the device has neither list.
  languages: me.languages ?? [],
  interests: me.interests ?? [],
  directoryVisible: me.directoryVisible,
  meetingsEnabled: me.meetingsEnabled,
  shareContact: me.shareContact,
  conductAccepted: me.conductAccepted,
});
