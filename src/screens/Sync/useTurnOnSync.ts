import { useNavigation } from '@react-navigation/native';

import { turnOnSync } from '~/features/sync/syncSetup';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns a function that turns sync on and then shows the key, unless the user has moved on. */
export function useTurnOnSync() {
  const runtime = useRuntime();
  const navigation = useNavigation();
  return async (options?: Parameters<typeof turnOnSync>[1]) => {
    const result = await turnOnSync(runtime, options);
    if (result === 'enabled' && navigation.isFocused()) navigation.navigate('SyncKey');
  };
}
