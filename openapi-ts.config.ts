import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  // A running Metro loses track of a directory that is deleted and created again.
  output: { path: 'src/api', clean: false },
  parser: { filters: { tags: { exclude: ['connector'] } } },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: 'zod', dates: { offset: true } },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
