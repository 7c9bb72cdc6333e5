import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: { include: ['{src,tools,plugins}/**/*.test.ts'], testTimeout: 120_000, maxWorkers: '100%' },
});
