import { execFileSync } from 'node:child_process';

import { SAMPLE_RATE_HZ } from '@features/voices/domain';

/** Runs sox without dither and with a fixed noise seed, so that builds are reproducible. */
export function runSox(fileArguments: string[], effects: string): Buffer {
  return execFileSync('sox', ['-D', '-R', ...fileArguments, ...effects.trim().split(/\s+/)]);
}

/** Returns the processed input as headerless samples in the pack's format. */
export function renderPcm(inputArguments: string[], effects: string): Buffer {
  const outputArguments = `-t raw -e signed -b 16 -L -c 1 -r ${SAMPLE_RATE_HZ} -`.split(' ');
  return runSox([...inputArguments, ...outputArguments], effects);
}
