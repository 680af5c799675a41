import { MS_PER_DAY, MS_PER_HOUR } from '~/domain/calendarDate';
import { getEpisodeDurationMs } from '~/domain/episodes';
import { endEpisode } from '~/features/episodes/episodeActions';
import { createEpisodeFormSchema } from '~/features/episodes/episodeForm';

import { buildEpisode } from '../../support/builders';
import { createTestRuntime, TEST_NOW } from '../../support/createTestDevice';

const episode = buildEpisode({ startAt: TEST_NOW, endAt: null });

function createRuntimeWithOpenEpisode() {
  const runtime = createTestRuntime({ records: { episodes: [episode] } });
  const readEpisode = () => runtime.diary.getRecord('episodes', episode.id)!;
  return { runtime, clock: runtime.services.clock, readEpisode };
}

it('never ends before the start when the clock was set back', () => {
  const { runtime, clock, readEpisode } = createRuntimeWithOpenEpisode();
  clock.advanceBy(-MS_PER_DAY);

  endEpisode(runtime, episode.id);

  expect(readEpisode().endAt).toBe(TEST_NOW);
});

it('accepts a rating after the clock was set back', () => {
  const { runtime, clock, readEpisode } = createRuntimeWithOpenEpisode();
  clock.advanceBy(-MS_PER_DAY);
  endEpisode(runtime, episode.id);

  const result = createEpisodeFormSchema(runtime, readEpisode()).safeParse({
    ...readEpisode(),
    severity: 7,
  });

  expect(result.success).toBe(true);
});

it('keeps the true duration when the time zone changes during an episode', () => {
  const { runtime, clock, readEpisode } = createRuntimeWithOpenEpisode();
  clock.advanceBy(2 * MS_PER_HOUR);
  clock.setTimeZone('America/Los_Angeles');

  endEpisode(runtime, episode.id);

  expect(getEpisodeDurationMs(readEpisode())).toBe(2 * MS_PER_HOUR);
});

it('keeps the first end when End is repeated', () => {
  const { runtime, clock, readEpisode } = createRuntimeWithOpenEpisode();
  endEpisode(runtime, episode.id);
  clock.advanceBy(MS_PER_HOUR);

  endEpisode(runtime, episode.id);

  expect(readEpisode().endAt).toBe(TEST_NOW);
});
