import { readFileSync } from 'node:fs';

const FOLDER = 'test/support/awkward-files';

interface Expected {
  kind: 'agenda' | 'participants';
  /** The forum starts on 4 May 2027, in Central Europe. */
  lastDay: string;
  mayAsk: boolean;
  expect: object[];
}

/** Small fictional files, each with one of the ways in which real programmes and lists go wrong. */
export const awkwardFiles = Object.entries<Expected>(
  JSON.parse(readFileSync(`${FOLDER}/expected.json`, 'utf8')),
).map(([name, expected]) => ({ name, buffer: readFileSync(`${FOLDER}/${name}`), ...expected }));

export const awkwardFile = (name: string) => awkwardFiles.find((file) => file.name === name)!;
