import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { CalendarDate } from '~/domain/calendarDate';
import { findOpenEpisode } from '~/domain/episodes';
import { episodeFieldsSchema, type Episode } from '~/domain/records/episode';
import { useDeleteWithUndo } from '~/hooks/useDeleteWithUndo';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { getCurrentDate, getCurrentInstant } from '~/services/clock/Clock';
import { showNotice, type Runtime } from '~/state/runtime';

import {
  createBlankEpisodeValues,
  createEpisodeFormSchema,
  saveEpisode,
  type EpisodeFormValues,
} from './episodeForm';

export type EpisodeFormSource = {
  episodeId?: string;
  /** The day of a new episode. */
  date?: CalendarDate;
  /** Proposes the current time as the end of an open episode. */
  isEnding?: boolean;
};

/** Undoes a deletion, unless that would leave two open episodes. */
function restoreEpisode(runtime: Runtime, episode: Episode): void {
  if (episode.endAt === null && findOpenEpisode(runtime.diary.listRecentEpisodes())) {
    showNotice(runtime, { message: getText('episodes.form.otherEpisodeOpen') });
  } else {
    runtime.diary.saveRecord('episodes', episode);
  }
}

export function useEpisodeForm({ episodeId, date, isEnding }: EpisodeFormSource) {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const deleteWithUndo = useDeleteWithUndo();
  const [original] = useState(() =>
    episodeId === undefined ? undefined : runtime.diary.getRecord('episodes', episodeId),
  );
  const [defaultValues] = useState((): EpisodeFormValues => {
    if (!original) return createBlankEpisodeValues(date ?? getCurrentDate(clock), clock);
    const values = episodeFieldsSchema.parse(original);
    return isEnding ? { ...values, endAt: values.endAt ?? getCurrentInstant(clock) } : values;
  });
  const form = useForm({
    defaultValues,
    mode: 'onChange',
    resolver: zodResolver(createEpisodeFormSchema(runtime, original)),
  });
  return {
    form,
    saveValues: (values: EpisodeFormValues) => saveEpisode(runtime, values, original),
    deleteEpisode:
      original &&
      (() =>
        deleteWithUndo({
          type: 'episodes',
          records: [original],
          message: getText('episodes.form.deleted'),
          restoreRecords: () => restoreEpisode(runtime, original),
        })),
  };
}
