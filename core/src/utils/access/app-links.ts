/** Paths of the screens that mail, pushes, calendars and QR codes lead to. */
export const appLinks = {
  setup: (token: string): string => `/setup#token=${token}`,
  signIn: (token?: string): string => (token ? `/sign-in#token=${token}` : '/sign-in'),
  stage: (token: string): string => `/stage#token=${token}`,
  myAgenda: (): string => '/agenda?mine=1',
  session: (id: string): string => `/agenda/session/${id}`,
  liveSession: (id: string): string => `/live/room/${id}`,
  person: (id: string): string => `/people/person/${id}`,
  conversation: (userId: string): string => `/people/messages/${userId}`,
  connectionRequests: (): string => '/people/requests',
  badge: (code: string): string => `/people/badge/${code}`,
  personReports: (): string => '/manage/reports',
  meetings: (): string => '/more/meetings',
  assistants: (): string => '/more/assistants',
  assisting: (userId: string): string => `/more/assisting/${userId}`,
  sharedDetails: (): string => '/more/shared-details',
  updates: (): string => '/updates',
  announcement: (id: string): string => `/updates/post/${id}`,
};

/** Links that start so open in the native apps. Set-up, the stage screen and the API stay in the browser. */
export const NATIVE_LINK_PATHS = ['/sign-in', '/agenda', '/live', '/people', '/updates', '/more'];
