import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { listMissingPrerequisites, LOOPBACK_HOST, runWithEmulators } from './runWithEmulators';

const ENVIRONMENT_PATH = '.env.local';

async function runDevServer(): Promise<number> {
  const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  const missingNames = listMissingPrerequisites();
  if (missingNames.length > 0) {
    console.warn(
      `The Firebase emulators need ${missingNames.join(' and ')}. Sync uses an in-memory server.`,
    );
    return spawnSync('expo', expoArguments, { stdio: 'inherit' }).status ?? 1;
  }
  if (existsSync(ENVIRONMENT_PATH)) process.loadEnvFile(ENVIRONMENT_PATH);
  const host = process.env.FIREBASE_EMULATOR_HOST || LOOPBACK_HOST;
  process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST = host;
  console.log(`Starting the Firebase emulators on ${host}`);
  return runWithEmulators(['expo', ...expoArguments], { host, hasFunctionLogs: true });
}

void runDevServer().then(process.exit);
