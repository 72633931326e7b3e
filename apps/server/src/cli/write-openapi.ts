import { writeFile } from 'node:fs/promises';

import { buildOpenApiDocument } from '../http/openapi.ts';

const document = await buildOpenApiDocument();
await writeFile(new URL('../../openapi.json', import.meta.url), JSON.stringify(document, null, 2));
