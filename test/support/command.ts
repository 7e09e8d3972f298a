import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export interface RunningCommand {
  child: ChildProcess;
  /** Standard output and error so far. */
  output(): string;
  waitFor(pattern: RegExp): Promise<RegExpExecArray>;
  /** Resolves with the exit code. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the built `conference` command, or an installed one, with only these settings. */
export function startCommand(
  args: string[],
  env: Record<string, string> = {},
  { program = resolve('dist/server/main.js'), cwd = '.' } = {},
): RunningCommand {
  const child = spawn(process.execPath, [program, ...args], {
    cwd,
    env: { PATH: process.env['PATH'], FETCH_PORTRAITS: 'listed', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  let ended = false;
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const kill = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    ended = true;
    process.off('exit', kill);
    return code as number | null;
  });
  return {
    child,
    exited,
    output: () => output,
    async waitFor(pattern) {
      while (!pattern.test(output)) {
        if (ended) throw new Error(`The command ended before it printed ${pattern}:\n${output}`);
        await new Promise((wake) => setTimeout(wake, 10));
      }
      return pattern.exec(output)!;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

export async function runCommand(args: string[], env?: Record<string, string>) {
  const command = startCommand(args, env);
  return { code: await command.exited, output: command.output() };
}

/** `conference serve` in a process of its own, once it listens. */
export async function startServerProcess(env: Record<string, string>) {
  const command = startCommand(['serve'], { PORT: '0', ...env });
  const [, port] = await command.waitFor(/Serving \S+ on \S+ port (\d+)/);
  return { ...command, port: port!, url: `http://127.0.0.1:${port}` };
}
