import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';

import { noop } from 'es-toolkit/function';

import { EMULATOR_PROJECT_ID } from '../dev/emulators/emulatorProject';
import devConfig from '../firebase.dev.json';

/** The CLI takes hosts only from a configuration file, which must be in the project root. */
const GENERATED_CONFIG_PATH = 'firebase.dev.local.json';

export const LOOPBACK_HOST = '127.0.0.1';

/** Returns the names of the programs that the emulators need and that are not installed. */
export function listMissingPrerequisites(): string[] {
  return [
    { name: 'the Firebase CLI', command: 'firebase' },
    { name: 'Java', command: 'java' },
  ]
    .filter(({ command }) => spawnSync(command, ['--version']).status !== 0)
    .map(({ name }) => name);
}

function writeConfig(host: string): void {
  const { auth, firestore, functions } = devConfig.emulators;
  const emulators = {
    ...devConfig.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  writeFileSync(GENERATED_CONFIG_PATH, JSON.stringify({ ...devConfig, emulators }));
}

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", String.raw`'\''`)}'`;
}

/** Runs `command` in this terminal while the emulators listen on `host`. Returns its exit code. */
export async function runWithEmulators(
  command: string[],
  { host = LOOPBACK_HOST, hasFunctionLogs = false } = {},
): Promise<number> {
  execFileSync('npm', ['run', '--silent', 'build'], { cwd: 'dev/functions', stdio: 'inherit' });
  writeConfig(host);
  // The CLI receives Ctrl-C too. This process must outlive it to remove the generated file.
  process.on('SIGINT', noop);
  const firebase = spawn(
    'firebase',
    [
      'emulators:exec',
      `--config=${GENERATED_CONFIG_PATH}`,
      `--project=${EMULATOR_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      `--log-verbosity=${hasFunctionLogs ? 'QUIET' : 'SILENT'}`,
      command.map(quoteShellArgument).join(' '),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        // The default of 10 seconds is too short for loading the functions on a busy computer.
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
  try {
    const [exitCode] = await once(firebase, 'exit');
    return exitCode ?? 1;
  } finally {
    rmSync(GENERATED_CONFIG_PATH, { force: true });
  }
}
