import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      'apps/server',
      {
        test: {
          name: 'rules',
          include: ['{packages/*,apps/mobile}/test/**/*.test.ts', '{evals,scripts}/**/*.test.ts'],
          // Jest runs these, under React Native's preset.
          exclude: ['apps/mobile/test/phone/**'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
