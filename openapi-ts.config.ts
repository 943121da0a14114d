import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: './src/lib/api/generated',
  logs: { file: false, level: 'warn' },
  plugins: [
    '@hey-api/typescript',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
