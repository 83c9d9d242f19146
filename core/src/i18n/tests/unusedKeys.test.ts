import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

import en from '../locales/en';
import { listTableKeys } from './tableEntries';

const REPOSITORY_ROOT = join(import.meta.dirname, '../../../..');
const SOURCE_DIRECTORIES = ['core/src', 'mobile/plugins', 'mobile/src', 'web/src'];
const TEST_PATH_PATTERN = /\.test\.|[\\/]tests[\\/]/;
// The static start of a template literal such as `errors.${code}`.
const KEY_PREFIX_PATTERN = /(?<=`)\w+\.[\w.-]*(?=\$\{)/g;

function readSourceText() {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true, encoding: 'utf8' }).map(
      (path) => join(directory, path),
    ),
  ).filter((path) => /\.tsx?$/.test(path) && !TEST_PATH_PATTERN.test(path));
  return [...sourcePaths, 'mobile/app.config.ts']
    .map((path) => readFileSync(join(REPOSITORY_ROOT, path), 'utf8'))
    .join('\n');
}

test('every key is used by a source file', () => {
  const sourceText = readSourceText();
  const stringLiterals = new Set(sourceText.match(/(?<=['"`])[\w.-]+(?=['"`])/g));
  const keyPrefixes = sourceText.match(KEY_PREFIX_PATTERN) ?? [];

  const isUsed = (key: string) =>
    stringLiterals.has(key) ||
    keyPrefixes.some((prefix) => key.startsWith(prefix)) ||
    sourceText.includes(`BUNDLED_TABLES[language].${key}`);

  const unusedKeys = listTableKeys(en).filter((key) => !isUsed(key));

  expect(unusedKeys).toEqual([]);
});
