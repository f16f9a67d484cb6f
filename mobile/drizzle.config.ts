import { defineConfig } from 'drizzle-kit'

export default defineConfig({
  dialect: 'sqlite',
  schema: ['./src/core/journal/tables/index.ts', './src/features/*/tables.ts'],
  out: './migrations',
})
