import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const API_SPECS = ['server/src/services/**/*.spec.ts', 'test/api/**/*.spec.ts'];

// Files share a worker's modules: loading the server anew for each would take longer than its tests.
const api = (name: string) => ({
  extends: true as const,
  test: { name, include: API_SPECS, isolate: false, env: { TEST_DATABASE: name } },
});

export default defineConfig({
  resolve: { alias: { '@core': fileURLToPath(new URL('core/src', import.meta.url)) } },
  test: {
    globalSetup: 'test/support/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,app,server}/src/**/*.spec.ts', 'scripts/**/*.spec.ts'],
          exclude: API_SPECS,
          isolate: false,
        },
      },
      api('sqlite'),
      ...(process.env['TEST_DATABASE_URL'] ? [api('postgres')] : []),
      {
        extends: true,
        test: {
          name: 'slow',
          include: ['test/slow/**/*.spec.ts'],
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
