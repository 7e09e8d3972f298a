import { readdirSync } from 'node:fs';
import { join, posix } from 'node:path';
import ts from 'typescript';
import { literalText, readNodes, type FeatureFile } from './source-files';

export interface FeatureOrder {
  /** The file that declares the order. */
  entry: string;
  services: string;
  /** Folder names, lowest first. */
  features: string[];
}

/** Reads the keys of `featureOrder` in an entry file. The key `liveHub` stands for the folder `live-hub`. */
export function readFeatureOrder(project: string, entry: string): FeatureOrder {
  const order = readNodes(project, entry)
    .filter(ts.isVariableDeclaration)
    .find(({ name }) => name.getText() === 'featureOrder')?.initializer;
  if (!order || !ts.isObjectLiteralExpression(order)) throw new Error(`${entry} has no featureOrder object.`);
  const features = order.properties.map((property) =>
    (property.name ?? property).getText().replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`),
  );
  return { entry, services: posix.join(posix.dirname(entry), 'services'), features };
}

export function orderProblems(project: string, { entry, services, features }: FeatureOrder): string[] {
  const folders = readdirSync(join(project, services)).filter((name) => !name.startsWith('.'));
  const unlisted = folders.filter((folder) => !features.includes(folder));
  const missing = features.filter((feature) => !folders.includes(feature));
  return [
    ...unlisted.map((folder) => `${services}/${folder}: add this feature to featureOrder in ${entry}.`),
    ...missing.map((feature) => `${entry}: featureOrder lists ${feature}, which has no folder.`),
  ];
}

/** The module that a node imports or re-exports. Type-only and lazy imports count too. */
function importedBy(node: ts.Node): string | undefined {
  if (ts.isImportDeclaration(node) || ts.isExportDeclaration(node)) return literalText(node.moduleSpecifier);
  if (ts.isImportTypeNode(node) && ts.isLiteralTypeNode(node.argument))
    return literalText(node.argument.literal);
  const isLazy = ts.isCallExpression(node) && node.expression.kind === ts.SyntaxKind.ImportKeyword;
  return isLazy ? literalText(node.arguments[0]) : undefined;
}

/** Every cycle between features has an import of a later feature, so refusing those refuses all cycles. */
export function importProblems({ path, feature, nodes }: FeatureFile, order: FeatureOrder): string[] {
  const { services, features } = order;
  if (!features.includes(feature)) return [];
  return nodes.flatMap((node) => {
    const specifier = importedBy(node);
    if (!specifier?.startsWith('.')) return [];
    const [other = ''] = posix.relative(services, posix.join(posix.dirname(path), specifier)).split('/');
    if (other === feature || !features.includes(other)) return [];
    if (features.indexOf(other) > features.indexOf(feature)) {
      return [`${path}: ${feature} imports ${other}, which comes after it in ${order.entry}.`];
    }
    const isQueries = /\.queries(\.[jt]s)?$/.test(specifier);
    return isQueries ? [`${path}: ${feature} imports the queries of ${other}. Use its service.`] : [];
  });
}
