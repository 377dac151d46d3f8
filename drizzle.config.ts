import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/features/*/data/tables.ts',
  out: './src/infrastructure/database/migrations',
});
