import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,pages,dev,scripts,plugins,test}/**/*.test.ts'],
    exclude: ['test/native/**', '**/node_modules/**'],
    // No test mocks a module, so files can share what they import.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
  },
});
