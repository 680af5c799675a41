import type { Notifier } from '~/services/notifier/Notifier';

import type { FakeOptions } from './FakeOptions';

export function createFakeNotifier(options: FakeOptions): Notifier {
  let { permission } = options;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async cancelAllReminders() {},
  };
}
