// Writes the endpoints, wire types and input limits of the server's OpenAPI document.
import { readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import generateTypes, { astToString, type OpenAPI3 } from 'openapi-typescript';

const SCHEMA_FILE = '../server/openapi.json';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

const document = JSON.parse(await readFile(SCHEMA_FILE, 'utf8')) as OpenAPI3;

const endpoints = await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './baseApi',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: false, mutations: true },
  encodePathParams: true,
  useUnknown: true,
});
await writeFile('src/api/generated.ts', HEADER + String(endpoints));

// The endpoint generator omits the Socket.IO schemas, because no route refers to them.
const schemas = await generateTypes({ ...document, paths: {} }, { defaultNonNullable: false });
await writeFile('src/api/schemas.generated.ts', HEADER + astToString(schemas));

const limits = JSON.stringify(document['x-limits'], null, 2);
await writeFile(
  'src/api/limits.generated.ts',
  `${HEADER}export const LIMITS = ${limits} as const;`,
);
