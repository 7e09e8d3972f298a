type Rgb = number[];

const TEXT_CONTRAST = 4.5;
const STEPS = 50;

const toRgb = (hex: string): Rgb => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const toHex = (rgb: Rgb): string => `#${rgb.map((part) => part.toString(16).padStart(2, '0')).join('')}`;

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = toRgb(hex)
    .map((part) => part / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two `#rrggbb` colours. */
export function contrast(first: string, second: string): number {
  const [a, b] = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(a / b, b / a);
}

/** The colour, darkened or lightened just enough to be read as text on the ground. */
export function readableOn(colour: string, ground: string): string {
  const darken = contrast('#000000', ground) > contrast('#ffffff', ground);
  const parts = toRgb(colour);
  const [least, most] = [Math.min(...parts), Math.max(...parts)];
  // A pale colour loses its white as it darkens; mixed with black alone it would turn to mud.
  const shade = (part: number, by: number): number =>
    (1 - by) *
    Math.max(0, most - (most - part) * (1 + (Math.min(1, 2 * by) * least) / Math.max(most - least, 64)));
  const tint = (part: number, by: number): number => part + (255 - part) * by;

  let mixed = colour;
  for (let step = 1; step <= STEPS && contrast(mixed, ground) < TEXT_CONTRAST; step++) {
    mixed = toHex(parts.map((part) => Math.round((darken ? shade : tint)(part, step / STEPS))));
  }
  return mixed;
}

/** The forum's accent for each theme, corrected for that theme's hardest ground, `--sunken`. */
export const accentTokens = (colour: string): Record<string, string> => ({
  '--accent-on-light': readableOn(colour, '#eef1f4'),
  '--accent-on-dark': readableOn(colour, '#1a2029'),
});
