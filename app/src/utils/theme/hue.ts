/** A hue from 0 to 359 that is always the same for one text. */
export function hueOf(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 31 + text.charCodeAt(at)) % 360;
  return (hash * 137) % 360;
}
