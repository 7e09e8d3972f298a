import { appLinks } from '@core/utils/access/app-links';

const BADGE_LINK = new RegExp(`^https?://[^/]+${appLinks.badge('([\\w-]{1,64})')}$`);

/** The secret in a badge's link. Whatever else a QR code holds is never opened. */
export const badgeCodeIn = (text: string): string | undefined => BADGE_LINK.exec(text)?.[1];
