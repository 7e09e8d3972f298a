/** A web address as people write it, without the scheme. */
export const linkLabel = (url: string): string => url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
