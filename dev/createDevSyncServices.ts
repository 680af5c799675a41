import type { Services } from '~/services/Services';

import type { FakeOptions } from './fakes/FakeOptions';

/** Returns the services that replace the in-memory sync fakes when the emulators are running. */
export function createDevSyncServices(_options: FakeOptions): Partial<Services> {
  return {};
}
