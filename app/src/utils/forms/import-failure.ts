/** Whether a lazy part of the app failed to download. Each engine words this its own way. */
export const isImportFailure = (error: unknown): boolean =>
  error instanceof TypeError && /dynamically imported module|module script/i.test(error.message);
