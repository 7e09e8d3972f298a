import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setUpSteps } from './support/builds';
import { runStepsOrExit } from './support/steps';

const { ppid: shell } = process;
await runStepsOrExit(await setUpSteps());

const args = ['dist/server/main.js', 'demo', ...process.argv.slice(2)];
const demo = spawn(process.execPath, args, { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => demo.kill(signal));
// npm passes a signal only to its shell, which may end without passing it on.
setInterval(() => process.ppid !== shell && demo.kill(), 250).unref();
const [code] = await once(demo, 'exit');
process.exitCode = code ?? 1;
