import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openapi-document.ts';
import { ROUTES } from '../src/routes.ts';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

await writeFile(
  OUTPUT_URL,
  `${JSON.stringify(createOpenApiDocument(ROUTES), null, 2)}\n`,
);
