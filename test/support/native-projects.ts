import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const readText = (root: string, file: string) => readFileSync(join(root, file), 'utf8');

/** Throws on XML that is not well formed. Attributes lose their namespace. */
export const readXml = (root: string, file: string) =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }).parse(
    readText(root, file),
    true,
  );

function plistValue(node: any): any {
  const [[type, children]] = Object.entries<any>(node) as [[string, any[]]];
  if (type === 'true' || type === 'false') return type === 'true';
  if (type === 'array') return children.map(plistValue);
  if (type !== 'dict') return children[0]?.['#text'];
  const values = children.map(plistValue);
  return Object.fromEntries(values.flatMap((key, at) => (at % 2 ? [] : [[key, values[at + 1]]])));
}

export function readPlist(root: string, file: string) {
  const nodes = new XMLParser({ preserveOrder: true, parseTagValue: false }).parse(
    readText(root, file),
    true,
  );
  return plistValue(nodes.find((node: any) => node.plist).plist[0]);
}

/** Copies both projects into `root`, with other settings. */
export function copyNativeProjects(root: string, settings: object) {
  for (const folder of ['android', 'ios']) cpSync(folder, join(root, folder), { recursive: true });
  writeFileSync(
    join(root, 'native.json'),
    JSON.stringify({ ...JSON.parse(readText('.', 'native.json')), ...settings }),
  );
}
