import { fileURLToPath } from 'node:url'
import { defaultExclude, defineConfig } from 'vitest/config'

export default defineConfig({
  // The same `@/` that tsconfig.json gives to TypeScript and Metro.
  resolve: { alias: { '@/': fileURLToPath(new URL('mobile/src/', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'logic',
          include: ['{domain,server,mobile,dev}/**/*.test.ts'],
          exclude: [...defaultExclude, 'dev/e2e/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['dev/e2e/*.test.ts'],
          globalSetup: 'dev/e2e/support/servePreview.ts',
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
})
