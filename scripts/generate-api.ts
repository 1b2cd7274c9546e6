/** Writes the OpenAPI file and the app's types. With `--check`, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

function generateSchema(): string {
  const command = ['python', 'manage.py', 'spectacular', '--validate', '--fail-on-warn'];
  return execFileSync('poetry', ['-C', 'server', 'run', ...command], { encoding: 'utf8' });
}

async function main(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const schema = generateSchema();
  const contentsByPath = {
    'server/openapi.yaml': schema,
    'src/core/api/schema.d.ts': COMMENT_HEADER + astToString(await generateTypes(schema)),
  };

  for (const [path, content] of Object.entries(contentsByPath)) {
    if (!options.check) {
      writeFileSync(path, content);
    } else if (readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run "npm run api:generate".`);
      process.exitCode = 1;
    }
  }
}

void main();
