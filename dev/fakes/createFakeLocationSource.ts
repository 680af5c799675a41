import type { LocationSource } from '~/services/location/LocationSource';

import type { FakeOptions } from './FakeOptions';

export function createFakeLocationSource(_options: FakeOptions): LocationSource {
  return {};
}
