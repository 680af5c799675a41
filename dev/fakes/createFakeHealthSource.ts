import type { HealthSource } from '~/services/health/HealthSource';

import type { FakeOptions } from './FakeOptions';

export function createFakeHealthSource(_options: FakeOptions): HealthSource {
  return {};
}
