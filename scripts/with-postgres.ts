// Runs a command with TEST_DATABASE_URL naming a throwaway cluster:
//   npx tsx scripts/with-postgres.ts npx vitest run --project postgres polls
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '../test/support/postgres';

const [command = 'bash', ...args] = process.argv.slice(2);
const postgres = await startPostgres({ fsync: false });
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const [code] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'exit');
await postgres.stop();
process.exitCode = code ?? 1;
