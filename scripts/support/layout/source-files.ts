import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

export interface FeatureFile {
  /** From the project's root, with forward slashes. */
  path: string;
  feature: string;
  nodes: ts.Node[];
}

/** Every node of a TypeScript file's syntax tree. */
export function readNodes(project: string, path: string): ts.Node[] {
  const nodes: ts.Node[] = [];
  const visit = (node: ts.Node): void => {
    nodes.push(node);
    node.forEachChild(visit);
  };
  visit(ts.createSourceFile(path, readFileSync(join(project, path), 'utf8'), ts.ScriptTarget.Latest, true));
  return nodes;
}

/** The source files under a `services` folder. Tests are left out, since they may use any feature. */
export function readFeatureFiles(project: string, services: string): FeatureFile[] {
  return readdirSync(join(project, services), { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ts') && !name.endsWith('.spec.ts'))
    .map((name) => name.replaceAll('\\', '/'))
    .sort()
    .map((name) => {
      const path = `${services}/${name}`;
      return { path, feature: name.replace(/\/.*/, ''), nodes: readNodes(project, path) };
    });
}

export const literalText = (node: ts.Node | undefined): string | undefined =>
  node && ts.isStringLiteralLike(node) ? node.text : undefined;
