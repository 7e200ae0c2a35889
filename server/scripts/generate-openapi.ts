import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

const outputPath = new URL('../openapi.json', import.meta.url);
writeFileSync(outputPath, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
