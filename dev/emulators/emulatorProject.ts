/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-stillpoint';
