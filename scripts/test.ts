import { listMissingPrerequisites, runWithEmulators } from './runWithEmulators';

async function runTests(): Promise<number> {
  const missingNames = listMissingPrerequisites();
  if (missingNames.length > 0) {
    console.error(`The tests need ${missingNames.join(' and ')} for the Firebase emulators.`);
    return 1;
  }
  return runWithEmulators(['jest', ...process.argv.slice(2)]);
}

void runTests().then(process.exit);
