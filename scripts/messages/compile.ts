import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import {
  type Bundle,
  type Language,
  LANGUAGES,
  PSEUDO_LOCALE,
  SOURCE_LANGUAGE,
} from '../../core/src/types/messages/languages';
import { type Entry, readCatalogue } from './catalogues';
import { isolated, parametersOf, pseudo } from './syntax';

const KEYS = 'core/src/types/messages/keys.generated.ts';
const COMPILED = 'core/src/utils/i18n/generated';
const NOTE = '// Generated from core/locales by scripts/messages/compile.ts.';

/** The modules that are made for each language, and the bundles that each holds. */
const MODULES: Record<string, Bundle[]> = {
  first: ['first'],
  app: ['shared', 'app'],
  manage: ['manage'],
  server: ['first', 'shared', 'server'],
};

function write(file: string, text: string): void {
  mkdirSync(dirname(file), { recursive: true });
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) writeFileSync(file, text);
}

function keyTypes(source: Entry[]): string {
  const lines = source.map(({ key, message }) => {
    const fields = [...parametersOf(message)].map(([name, type]) => `${name}: ${type}`);
    return `  /** ${JSON.stringify(message).replaceAll('*/', '')} */\n  '${key}': ${fields.length ? `{ ${fields.join('; ')} }` : 'undefined'};`;
  });
  return `${NOTE}\nexport interface MessageParamsWith<Text> {\n${lines.join('\n')}\n}\n`;
}

async function compiled(language: Language, entries: Entry[]): Promise<string> {
  const { default: MessageFormat } = await import('@messageformat/core');
  const { default: compileModule } = await import('@messageformat/core/lib/compile-module.js');
  const number = { formatter: String, id: 'formatNumber', module: '../runtime' };
  const format = new MessageFormat(language, { customFormatters: { formatNumber: number } });
  const messages = entries.map(({ key, message }) => [
    key,
    message.replace(/, *number *\}/g, ', formatNumber}'),
  ]);
  const code = String(compileModule(format, Object.fromEntries(messages)));
  return `${NOTE}\n// @ts-nocheck\n${code.replace(/"@messageformat\/runtime[\w/]*"/g, '"../runtime"')} as import('../../../types/messages/phrase').Messages;\n`;
}

/** A message that a language lacks is compiled from the English one. The catalogue check refuses that. */
function entriesOf(language: Language, source: Entry[]): Entry[] {
  const own = new Map(readCatalogue(language).map(({ key, message }) => [key, message]));
  return source.map((entry) => {
    const message = own.get(entry.key);
    if (message === undefined) return { ...entry, message: entry.message.replace(/\bone \{/g, '=1 {') };
    return { ...entry, message: LANGUAGES[language].direction === 'rtl' ? isolated(message) : message };
  });
}

function indexes(languages: Language[]): void {
  const loaders = [...languages, PSEUDO_LOCALE].map((name) => {
    const modules = ['first', 'app', 'manage'].map(
      (module) => `${module}: () => import('./${module}-${name}')`,
    );
    return `  '${name}': { ${modules.join(', ')} },`;
  });
  write(
    `${COMPILED}/app-catalogues.ts`,
    `${NOTE}\nexport const APP_CATALOGUES = {\n${loaders.join('\n')}\n};\n`,
  );
  const imports = languages.map((language) => `import ${language} from './server-${language}';`);
  write(
    `${COMPILED}/server-catalogues.ts`,
    `${NOTE}\n${imports.join('\n')}\nexport const SERVER_CATALOGUES = { ${languages.join(', ')} };\n`,
  );
}

/** Writes the types of the keys and one module for each language and part, unless they are current. */
export async function compileMessages(): Promise<void> {
  const languages = Object.keys(LANGUAGES) as Language[];
  const scripts = readdirSync('scripts/messages').map((name) =>
    readFileSync(`scripts/messages/${name}`, 'utf8'),
  );
  const fingerprint = createHash('sha256')
    .update(JSON.stringify([languages.map(readCatalogue), scripts]))
    .digest('hex');
  const stamp = `${COMPILED}/.sources`;
  if (existsSync(KEYS) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  const source = readCatalogue(SOURCE_LANGUAGE);
  write(KEYS, keyTypes(source));
  const catalogues = [
    ...languages.map((language) => ({ name: language, language, entries: entriesOf(language, source) })),
    {
      name: PSEUDO_LOCALE,
      language: SOURCE_LANGUAGE,
      entries: source.map((entry) => ({ ...entry, message: pseudo(entry.message) })),
    },
  ] as const;
  for (const { name, language, entries } of catalogues) {
    for (const [module, bundles] of Object.entries(MODULES)) {
      const held = entries.filter(({ bundle }) => bundles.includes(bundle));
      write(`${COMPILED}/${module}-${name}.ts`, await compiled(language, held));
    }
  }
  indexes(languages);
  write(stamp, fingerprint);
}
