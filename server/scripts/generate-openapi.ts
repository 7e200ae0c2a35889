import { writeFileSync } from 'node:fs';

import { createOpenApiDocument } from '../src/routes/openapi.js';
import { routes } from '../src/routes/index.js';

const outputPath = new URL('../openapi.json', import.meta.url);
writeFileSync(outputPath, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
