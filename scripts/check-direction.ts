// Refuses styles that name left or right, which would not mirror in a right-to-left language.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PHYSICAL = [
  /(^|[\s;{"])((margin|padding|border)(-top|-bottom)?-)?(left|right)(-[a-z]+)?: [^,]*;/,
  /(text-align|float|clear|background-position): (left|right)/,
  /\[style\.([a-z]+-)?(left|right)\b/,
  /\b(margin|padding|inset): [^\s;]+ ([^\s;]+) [^\s;]+ (?!\2;)[^\s;]+;/,
];
/** Marks a line that must not mirror, such as a position on a floor plan. */
const EXCUSED = /\/\* physical \*\/|<!-- physical -->/;

function withoutArguments(line: string): string {
  const shorter = line.replace(/\(([^()]*)\)/g, (_all, inner: string) => inner.replace(/[\s,]/g, ''));
  return shorter === line ? line : withoutArguments(shorter);
}

for (const name of readdirSync('app/src', { recursive: true, encoding: 'utf8' })) {
  // index.html is also shown by browsers that are too old for logical properties.
  if (!/\.(css|html|ts)$/.test(name) || name === 'index.html') continue;
  const file = join('app/src', name);
  for (const [index, line] of readFileSync(file, 'utf8').split('\n').entries()) {
    if (EXCUSED.test(line) || /: (string|number);/.test(line)) continue;
    if (!PHYSICAL.some((pattern) => pattern.test(withoutArguments(line)))) continue;
    console.error(`${file}:${index + 1}: use a logical property in place of "${line.trim()}"`);
    process.exitCode = 1;
  }
}
