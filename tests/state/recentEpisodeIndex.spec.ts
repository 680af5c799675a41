import { range } from 'es-toolkit/math';
import { attempt } from 'es-toolkit/util';
import fc from 'fast-check';

import { fromDayIndex } from '~/domain/calendarDate';
import { buildStreak } from '~/features/streak/buildStreak';
import { createRuntime } from '~/state/runtime';

import { buildEpisode } from '../support/builders';
import { createTestDevice } from '../support/createTestDevice';

function buildEpisodeEnding(id: number, dayIndex: number | null) {
  const endAt = dayIndex === null ? null : `${fromDayIndex(20_000 + dayIndex)}T08:00:00+00:00`;
  return buildEpisode({ id: String(id), startAt: '2020-01-01T08:00:00+00:00', endAt });
}

function createIndexedDevice(episodeCount: number) {
  const episodes = range(episodeCount).map((index) => buildEpisodeEnding(index, index));
  const device = createTestDevice({ records: { episodes } });
  createRuntime(device).diary.listRecentEpisodes();
  return device;
}

it('reads as many keys with 500 episodes as with 50', () => {
  const [smallReadCount, largeReadCount] = [50, 500].map((episodeCount) => {
    const device = createIndexedDevice(episodeCount);
    const getString = jest.spyOn(device.storage, 'getString');
    createRuntime(device).diary.listRecentEpisodes();
    return getString.mock.calls.length;
  });

  expect(largeReadCount).toBe(smallReadCount);
});

it('gives the streak of the whole diary after any edits, deletions and interrupted writes', () => {
  const change = fc.record({
    id: fc.integer({ min: 0, max: 60 }),
    end: fc.oneof(
      { arbitrary: fc.integer({ min: 0, max: 20 }), weight: 10 },
      { arbitrary: fc.constant('deleted' as const), weight: 10 },
      { arbitrary: fc.constant(null), weight: 1 },
    ),
    allowedWriteCount: fc.constantFrom(0, 1, Infinity, Infinity, Infinity),
  });

  fc.assert(
    fc.property(fc.array(change, { maxLength: 150, size: 'max' }), (changes) => {
      const device = createIndexedDevice(30);
      const nowMs = device.clock.getNowMs();
      for (const { id, end, allowedWriteCount } of changes) {
        const { diary } = createRuntime(device);
        device.storage.failWritesAfter(allowedWriteCount);
        attempt(() =>
          end === 'deleted'
            ? diary.deleteRecord('episodes', String(id))
            : diary.saveRecord('episodes', buildEpisodeEnding(id, end)),
        );

        const relaunchedDiary = createRuntime(device).diary;
        expect(buildStreak(relaunchedDiary.listRecentEpisodes(), nowMs)).toEqual(
          buildStreak(relaunchedDiary.listRecords('episodes'), nowMs),
        );
      }
    }),
  );
});
