import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each file runs a server with its own pool, and a stock PostgreSQL allows 100 connections.
    maxWorkers: 3,
    setupFiles: ['support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 25 } },
    projects: [
      { extends: true, test: { name: 'server', include: ['{core,server,contract,dev}/**/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'data', include: ['data/**/*.test.ts'], testTimeout: 900_000, hookTimeout: 900_000 },
      },
    ],
  },
});
