import { readdirSync, readFileSync } from 'node:fs';
import {
  type Bundle,
  type Language,
  LANGUAGES,
  SOURCE_LANGUAGE,
} from '../../core/src/types/messages/languages';
import { type Entry, readCatalogue } from './catalogues';
import { parametersOf, tokensOf } from './syntax';

/** The bundles that the code of each source root can load. */
const LOADED: Record<string, Bundle[]> = {
  'app/src': ['first', 'shared', 'app', 'manage'],
  'core/src': ['first', 'shared', 'server'],
  'server/src': ['first', 'shared', 'server'],
};

/** The plural forms of a language's whole numbers below a million. French and Spanish have one more, for millions. */
function pluralForms(language: Language): Set<string> {
  const rules = new Intl.PluralRules(language);
  return new Set(['other', ...Array.from({ length: 200 }, (_, count) => rules.select(count))]);
}

const listOf = (names: Iterable<string>): string => [...names].sort().join(', ');

const selectCases = (message: string): Set<string> =>
  new Set(
    tokensOf(message).flatMap((token) => (token.type === 'select' ? token.cases.map(({ key }) => key) : [])),
  );

function problemsOf(message: string, source: string, forms: Set<string>): string[] {
  const problems: string[] = [];
  const [own, wanted] = [message, source].map((text) => listOf(parametersOf(text).keys()));
  if (!message.trim()) problems.push('is empty');
  if (own !== wanted) problems.push(`has the parameters (${own}) and needs (${wanted})`);
  if (listOf(selectCases(message)) !== listOf(selectCases(source)))
    problems.push('has other cases than the English');
  for (const token of tokensOf(message)) {
    if (token.type === 'function' && (token.key !== 'number' || token.param))
      problems.push('may only format with {name, number}');
    if (token.type !== 'plural') continue;
    const lacking = [...forms].filter((form) => !token.cases.some(({ key }) => key === form));
    if (lacking.length > 0) problems.push(`lacks the plural forms ${listOf(lacking)}`);
  }
  return problems;
}

/** What is wrong with one language's catalogue, measured against the English one. */
export function checkCatalogue(language: Language, entries: Entry[], source: Entry[]): string[] {
  const sources = new Map(source.map((entry) => [entry.key, entry]));
  const forms = pluralForms(language);
  const seen = new Set<string>();
  const problems = entries.flatMap(({ key, bundle, message, file }) => {
    const original = sources.get(key);
    if (seen.has(key)) return `${file}: ${key} stands twice`;
    seen.add(key);
    if (original?.bundle !== bundle) return `${file}: ${key} is not in this file in English`;
    try {
      return problemsOf(message, original.message, forms).map((problem) => `${file}: ${key} ${problem}`);
    } catch (error) {
      return `${file}: ${key}: ${(error as Error).message}`;
    }
  });
  return [
    ...problems,
    ...source.filter(({ key }) => !seen.has(key)).map(({ key }) => `${language}: ${key} is missing`),
  ];
}

/** Keys are written out whole in the code, so that an unused one, or one out of its user's reach, can be found. */
function checkUse(source: Entry[]): string[] {
  const bundles = new Map(source.map(({ key, bundle }) => [key, bundle]));
  const unused = new Set(bundles.keys());
  const problems: string[] = [];
  for (const [root, loaded] of Object.entries(LOADED)) {
    for (const file of readdirSync(root, { recursive: true, encoding: 'utf8' })) {
      if (!/\.(ts|html)$/.test(file) || /generated|\.spec\./.test(file)) continue;
      for (const [, key = ''] of readFileSync(`${root}/${file}`, 'utf8').matchAll(
        /(?<=['"])([\w-]+\.[\w.-]+)(?=['"])/g,
      )) {
        const bundle = bundles.get(key);
        unused.delete(key);
        if (bundle && !loaded.includes(bundle))
          problems.push(`${root}/${file}: ${key} is in the bundle ${bundle}, which is not loaded there`);
      }
    }
  }
  return [...problems, ...[...unused].map((key) => `${key} is not used`)];
}

export function checkMessages(): string[] {
  const source = readCatalogue(SOURCE_LANGUAGE);
  const languages = Object.keys(LANGUAGES) as Language[];
  return [
    ...languages.flatMap((language) => checkCatalogue(language, readCatalogue(language), source)),
    ...checkUse(source),
  ];
}
