import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Tests that render React Native end in .tsx and run under jest-expo instead.
    include: ['{core,server,app}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
