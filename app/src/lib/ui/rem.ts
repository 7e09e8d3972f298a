/** The pixels in one rem, which follow the user's text size. */
export const rem = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize);
