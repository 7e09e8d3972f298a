import type { Event } from '@bugsnag/js';

interface Options {
  apiKey: string;
  appVersion: string;
  userId(): string | undefined;
}

/** An error may quote an address, and a sign-in link's holds its secret. */
const withoutSecrets = (text: string): string => text.replace(/token=[\w-]+/g, 'token=…');

function keepOnlyTheError(event: Event, userId: string | undefined): void {
  event.setUser(userId);
  event.request = {};
  event.device = {};
  event.context = undefined;
  for (const error of event.errors) {
    error.errorMessage = withoutSecrets(error.errorMessage);
    for (const frame of error.stacktrace) frame.file &&= withoutSecrets(frame.file);
  }
}

/** Gives the function that reports an error, with the user's id and nothing else about them or their device. */
export async function startBugsnag({ apiKey, appVersion, userId }: Options): Promise<(error: Error) => void> {
  const { default: Bugsnag } = await import('@bugsnag/js');
  Bugsnag.start({
    apiKey,
    appVersion,
    user: { id: userId() },
    // Both native apps run at `localhost`, which would count as development.
    releaseStage: 'production',
    // Angular's handler already sees every uncaught error.
    autoDetectErrors: false,
    autoTrackSessions: false,
    collectUserIp: false,
    generateAnonymousId: false,
    trackInlineScripts: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: (event) => keepOnlyTheError(event, userId()),
  });
  return (error) => Bugsnag.notify(error);
}
