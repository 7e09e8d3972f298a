import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import ts from 'typescript';
import { literalText, readNodes, type FeatureFile } from './source-files';

const TABLES = 'server/src/types/tables';

/** Kysely's methods and the functions of `lib/db` that write, each with the position of its table argument. */
const TABLE_ARGUMENT = new Map([
  ['insertInto', 0],
  ['replaceInto', 0],
  ['mergeInto', 0],
  ['updateTable', 0],
  ['deleteFrom', 0],
  ['upsertRows', 1],
  ['insertRows', 1],
  ['arrange', 1],
]);

/** Restoring a backup fills every table. */
const WRITES_ALL_TABLES = 'server/src/services/operations/restore.service.ts';

const SQL_VERBS = [
  String.raw`(?:insert(?:\s+or\s+\w+)?|replace|merge)\s+into`,
  // Neither an upsert's "do update set" nor a locking "for update" names a table.
  String.raw`(?<!\b(?:do|for|key)\s+)update(?:\s+or\s+\w+)?`,
  String.raw`delete\s+from`,
  String.raw`truncate(?:\s+table)?`,
];
const SQL_WRITE = new RegExp(String.raw`\b(?:${SQL_VERBS.join('|')})\s+"?(\w*)`, 'gi');

/** A table belongs to the feature that its file is named after. */
export function readTableOwners(project: string): Map<string, string> {
  const owners = new Map<string, string>();
  for (const file of readdirSync(join(project, TABLES)).filter((name) => name.endsWith('.ts'))) {
    const tables = readNodes(project, `${TABLES}/${file}`)
      .filter(ts.isInterfaceDeclaration)
      .filter(({ name }) => name.text.endsWith('Tables'))
      .flatMap(({ members }) => members.flatMap(({ name }) => name?.getText() ?? []));
    for (const table of tables) owners.set(table, basename(file, '.ts'));
  }
  return owners;
}

const tablesInSql = (sql: ts.Node): string[] =>
  [...sql.getText().matchAll(SQL_WRITE)].map(([, table = '']) => table);

/** The tables that a node writes. A name that is computed gives an empty string. */
function tablesWrittenBy(node: ts.Node): string[] {
  if (ts.isTaggedTemplateExpression(node) && node.tag.getText() === 'sql') return tablesInSql(node.template);
  if (!ts.isCallExpression(node)) return [];
  const called = (
    ts.isPropertyAccessExpression(node.expression) ? node.expression.name : node.expression
  ).getText();
  if (called === 'raw') return node.arguments.slice(0, 1).flatMap(tablesInSql);
  const position = TABLE_ARGUMENT.get(called);
  if (position === undefined) return [];
  return [literalText(node.arguments[position])?.replace(/ as \w+$/, '') ?? ''];
}

export function writeProblems({ path, feature, nodes }: FeatureFile, owners: Map<string, string>): string[] {
  if (path === WRITES_ALL_TABLES) return [];
  return [...new Set(nodes.flatMap(tablesWrittenBy))].flatMap((table) => {
    if (table === '') return [`${path}: name the table that is written, so that its owner can be checked.`];
    const owner = owners.get(table);
    if (!owner) return [`${path}: ${feature} writes ${table}, which no file in ${TABLES} declares.`];
    return owner === feature ? [] : [`${path}: ${feature} writes ${table}, which belongs to ${owner}.`];
  });
}
