import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface RunOptions {
  env?: NodeJS.ProcessEnv;
  /** Shows the output as it comes. Otherwise it is kept, and shown only on failure. */
  live?: boolean;
}

/** Runs a program to its end, and throws with its output if it fails. */
export async function run([program = '', ...args]: string[], { env, live }: RunOptions = {}): Promise<void> {
  const output = live ? 'inherit' : 'pipe';
  const child = spawn(program, args, { env: { ...process.env, ...env }, stdio: ['ignore', output, output] });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => chunks.push(chunk));
  const [code, signal] = await once(child, 'close');
  if (code !== 0) throw new Error(Buffer.concat(chunks).toString().trim() || `Ended with ${code ?? signal}.`);
}

export const succeeds = (command: string[]): Promise<boolean> =>
  run(command).then(
    () => true,
    () => false,
  );

/** The command line of an installed package's program. It needs no shell, so it also runs on Windows. */
export function tool(packageName: string, program = packageName): string[] {
  const folder = join('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  return [process.execPath, join(folder, typeof bin === 'string' ? bin : bin[program])];
}

export const script = (file: string): string[] => [process.execPath, '--import', 'tsx', file];

export function npm(): string[] {
  const program = process.env['npm_execpath'];
  return program ? [process.execPath, program] : ['npm'];
}
