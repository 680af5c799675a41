import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { UNATTENDED_EXPO_ENVIRONMENT } from '../expoEnvironment';

export const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Bundles the dev entry for the browser into `PREVIEW_DIRECTORY`. */
export default function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev',
    env: { ...UNATTENDED_EXPO_ENVIRONMENT, NODE_ENV: 'production' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
