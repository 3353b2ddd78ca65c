import { defineConfig } from 'orval';

const input = '../../apps/server/openapi.json';

export default defineConfig({
  client: {
    input,
    output: {
      target: 'src/generated/client.ts',
      client: 'react-query',
      httpClient: 'axios',
      urlEncodeParameters: true,
      override: {
        header: false,
        mutator: { path: 'src/http.ts', name: 'sendRequest' },
        query: { useInfinite: true, useInfiniteQueryParam: 'cursor', signal: true },
      },
    },
  },
  validation: {
    input,
    output: {
      target: 'src/generated/validation.ts',
      client: 'zod',
      override: {
        header: false,
        zod: {
          generate: { body: true, param: false, query: false, header: false, response: false },
        },
      },
    },
  },
});
