import type { Bit } from './columns';

export interface GroupsTables {
  groups: { id: string; name: string; colour: string; badge: Bit };
  /** By registration, so that it holds before a first sign-in and through a change of address. */
  groupMembers: {
    groupId: string;
    registrationId: string;
    /** Only a participant list gave it, so a later list can end it. */
    listed: Bit;
  };
}
