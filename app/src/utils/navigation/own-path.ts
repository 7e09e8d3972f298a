/** A path from a link, if it stays inside this app; otherwise the agenda. */
export const ownPath = (path: string | undefined): string =>
  typeof path === 'string' && /^\/[a-z][^\\\s]*$/.test(path) && !/^\/(api|sign-in|welcome|setup)\b/.test(path)
    ? path
    : '/agenda';
