/**
 * Safari erases a site's storage after a week without a visit, but keeps the cookies that its server set.
 * `sealed` is HttpOnly and holds the token, encrypted with `key`, which the app can delete while offline.
 */
export const SIGN_IN_COOKIES = { sealed: 'conference-sign-in', key: 'conference-sign-in-key' } as const;
