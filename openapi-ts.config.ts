import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // Replacing the directory would detach it from a running Metro's file watcher.
  output: { path: './src/shared/api/generated', clean: false },
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    '@hey-api/sdk',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
