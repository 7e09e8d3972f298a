import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseTemplate, TmplAstForLoopBlock, TmplAstTemplate } from '@angular/compiler';

const ROOT = 'app/src';
const ACTIONS = new Set(['click', 'change', 'ionChange']);

interface Component {
  /** Its file's name without the extension, such as `requests.page`. */
  name: string;
  selector?: string;
  nodes: any[];
}

function components(): Component[] {
  const files = readdirSync(ROOT, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.ts'),
  );
  return files.flatMap((file) => {
    const path = join(ROOT, file);
    const source = readFileSync(path, 'utf8');
    if (!source.includes('@Component(')) return [];
    const html = path.replace(/ts$/, 'html');
    const template = existsSync(html) ? readFileSync(html, 'utf8') : /template: `([^`]*)`/.exec(source)?.[1];
    return {
      name: file.replace(/^.*[\\/]|\.ts$/g, ''),
      selector: /selector: '([^']*)'/.exec(source)?.[1],
      nodes: parseTemplate(template ?? '', file).nodes,
    };
  });
}

const childrenOf = (node: any): any[] =>
  ['children', 'branches', 'groups', 'cases'].flatMap((key) => node[key] ?? []);

const descendants = (nodes: any[]): any[] =>
  nodes.flatMap((node) => [node, ...descendants(childrenOf(node))]);

/**
 * Every `@for` or row template of the app that repeats an action, its own or one inside a component that it
 * shows. Each is named by its file and the name that it gives a row, as in `requests.page request`.
 */
export function listsWithActions(): string[] {
  const all = components();
  const bySelector = new Map(all.map(({ selector, nodes }) => [selector, nodes]));
  const acts = (nodes: any[]): boolean =>
    descendants(nodes).some(
      (node) =>
        // A radio's group takes its event.
        node.name === 'ion-radio' ||
        node.outputs?.some(({ name }: { name: string }) => ACTIONS.has(name)) ||
        (node.name && acts(bySelector.get(node.name) ?? [])),
    );
  const rowName = (node: unknown) =>
    node instanceof TmplAstForLoopBlock
      ? node.item.name
      : node instanceof TmplAstTemplate && node.variables[0]?.name;

  const lists = all.flatMap(({ name, nodes }) => {
    const count = new Map<string, number>();
    return descendants(nodes)
      .filter((node) => rowName(node) && acts(node.children))
      .map((node) => {
        const list = `${name} ${rowName(node)}`;
        count.set(list, (count.get(list) ?? 0) + 1);
        return count.get(list) === 1 ? list : `${list} ${count.get(list)}`;
      });
  });
  return lists.sort();
}
