import { foldText } from '@core/utils/text/fold-text';

/** A header without case, accents, spaces or punctuation: `E-Mail Address` is `emailaddress`. */
export const headerKey = (header: string): string =>
  foldText(header.slice(0, 200)).replace(/[^\p{L}\p{N}]/gu, '');
