import { chmod, rm } from 'node:fs/promises';
import { build } from 'esbuild';

await rm('dist/server', { recursive: true, force: true });
await build({
  entryPoints: ['main', 'worker', 'image-worker', 'sqlite-worker'].map((name) => `server/src/${name}.ts`),
  outdir: 'dist/server',
  tsconfig: 'server/tsconfig.json',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
await chmod('dist/server/main.js', 0o755);
