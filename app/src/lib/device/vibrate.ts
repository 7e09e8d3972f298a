/** Vibrates and pauses in turn for these milliseconds. iPhones cannot, and browsers only after a first tap. */
export function vibrate(pattern: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
}
