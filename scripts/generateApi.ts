/** Writes the OpenAPI file and the app's types. With --check, fails if either is out of date. */
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { runCommandLine, SetupError } from '../dev/stack/commandLine';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { runServerCommand } from '../dev/stack/python';

async function generateFiles(): Promise<Record<string, string>> {
  const openApiDocument = await runServerCommand(['export-openapi']);
  // A request field that has a default is optional for the caller.
  const typeNodes = await openapiTS(openApiDocument, { defaultNonNullable: false });
  return {
    'server/openapi.json': `${openApiDocument}\n`,
    'src/api/schema.d.ts': COMMENT_HEADER + astToString(typeNodes),
  };
}

runCommandLine(async () => {
  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      throw new SetupError(`${relativePath} is out of date. Run: npm run generate:api`);
    }
  }
});
