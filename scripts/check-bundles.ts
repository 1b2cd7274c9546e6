/** Fails if a production bundle contains a module from dev/ or tests/. */
import { readFileSync } from 'node:fs';

import { getBundlePath } from './bundle-path';

for (const platform of ['ios', 'android'] as const) {
  const { sources } = JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list the production entry /index.ts`);
  }
  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${devSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or tests/`);
}
