import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './backend/openapi.json',
  output: 'frontend/src/api/generated',
  logs: { file: false },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    { name: '@hey-api/sdk', client: false },
  ],
});
