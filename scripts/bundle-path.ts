import { readFileSync } from 'node:fs';

type BundlePlatform = 'ios' | 'android';

/** Returns the path of the Hermes bytecode that `npm run build` wrote for `platform`. */
export function getBundlePath(platform: BundlePlatform): string {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')) as {
    fileMetadata: Record<BundlePlatform, { bundle: string }>;
  };
  return `dist/${fileMetadata[platform].bundle}`;
}
