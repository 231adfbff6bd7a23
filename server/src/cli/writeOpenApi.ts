import { writeFile } from 'node:fs/promises';
import { RULES } from '../config/rules.js';
import { apiRoutes } from '../routes/index.js';

const document = apiRoutes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {
    title: 'Parejo API',
    version: '1.0.0',
    description: 'The WebSocket at /events carries ClientMessage and ServerEvent as JSON.',
  },
  'x-rules': RULES,
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
