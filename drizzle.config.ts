import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/store/schema/index.ts',
  out: './src/store/migrations',
});
