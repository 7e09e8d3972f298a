import type { Actor } from '../../types/actor';

/** Stands in for an organiser when a linked source or an API key imports. The log shows `label` as who did it. */
export const importer = (id: string, label: string): Actor => ({
  id,
  registrationId: id,
  email: label,
  role: 'organiser',
  doorVolunteer: false,
  tokenHash: '',
  signedInAt: 0,
  expiresAt: null,
  automated: true,
});
