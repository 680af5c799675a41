import { createMMKV, type MMKV } from 'react-native-mmkv';

import { createMmkvStorage } from '~/services/storage/createMmkvStorage';

const mockInstances = new Map<string, MMKV>();

// The library's in-memory instance, kept by id as its files are on a phone.
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn<MMKV, Parameters<typeof createMMKV>>((configuration) => {
    const id = configuration!.id;
    if (!mockInstances.has(id)) {
      mockInstances.set(id, jest.requireActual('react-native-mmkv').createMMKV(configuration));
    }
    return mockInstances.get(id)!;
  }),
}));

beforeEach(() => mockInstances.clear());

it('reads a value after a relaunch', () => {
  createMmkvStorage().setString('episodes', 'key', 'value');

  expect(createMmkvStorage().getString('episodes', 'key')).toBe('value');
});

it('recovers a damaged file instead of discarding it', () => {
  createMmkvStorage().setString('episodes', 'key', 'value');

  expect(createMMKV).toHaveBeenCalledWith({ id: 'episodes', recoveryStrategy: 'recover-on-error' });
});

it('creates no file for a partition that is only read', () => {
  createMmkvStorage().listKeys('dailyLogs.1999');

  expect(mockInstances.has('dailyLogs.1999')).toBe(false);
});

it('clears partitions that this launch never opened', () => {
  createMmkvStorage().setString('episodes', 'key', 'value');

  createMmkvStorage().clearAll();

  expect(mockInstances.get('episodes')?.getAllKeys()).toEqual([]);
});

it('lists a partition that is written again after clearAll', () => {
  const storage = createMmkvStorage();
  storage.setString('episodes', 'key', 'value');
  storage.clearAll();

  storage.setString('episodes', 'key', 'value');

  expect(createMmkvStorage().listPartitions()).toEqual(['episodes']);
});
