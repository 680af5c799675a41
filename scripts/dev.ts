import { spawnSync } from 'node:child_process';

const { status } = spawnSync('expo', ['start', 'dev', '--dev-client', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
