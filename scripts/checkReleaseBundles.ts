import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { UNATTENDED_EXPO_ENVIRONMENT } from './expoEnvironment';

const OUTPUT_DIRECTORY = 'dist/release';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks|scripts)\//;

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} contains no Hermes bundle`);
  const bundlePath = path.join(directory, fileName);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx by its project path`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources}`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${size} bytes, more than ${MAX_BUNDLE_BYTES}`);
  }
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}

execFileSync(
  'expo',
  ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY].concat(
    PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ),
  { env: UNATTENDED_EXPO_ENVIRONMENT, stdio: ['ignore', 'ignore', 'inherit'] },
);
PLATFORMS.forEach(checkBundle);
