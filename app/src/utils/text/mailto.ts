/** Characters such as `?` are allowed in an address, and must not become a mail's headers. */
export const mailto = (email: string): string =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
