import { readFileSync, writeFileSync } from 'node:fs';

const document: { 'x-rules': object } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
writeFileSync(
  'src/api/generated/rules.ts',
  `// Generated from server/openapi.json by \`npm run generate:api\`.\nexport const RULES = ${JSON.stringify(document['x-rules'], null, 2)} as const;\n`,
);
