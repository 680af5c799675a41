import { useState } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Banner } from '~/components/Banner';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { FieldError } from '~/components/forms/FieldError';
import { InstantField } from '~/components/forms/InstantField';
import { Row } from '~/components/Row';
import { MS_PER_MINUTE } from '~/domain/calendarDate';
import { getEpisodeDurationMs, LONG_EPISODE_MS } from '~/domain/episodes';
import { shiftInstant, type Instant } from '~/domain/instant';
import { START_ADJUSTMENTS_MINUTES } from '~/features/episodes/episodeActions';
import type { EpisodeFormValues } from '~/features/episodes/episodeForm';
import { useServices } from '~/hooks/useRuntime';
import { formatDuration } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';
import { getCurrentInstant } from '~/services/clock/Clock';
import { SPACING } from '~/theme/metrics';

import { CheckboxRow } from './CheckboxRow';

function describeDuration(durationMs: number | null): string {
  if (durationMs === null) return getText('episodes.form.ongoing');
  return durationMs < 0 ? getText('common.missingValue') : formatDuration(durationMs);
}

export function TimesCard({ form }: { form: UseFormReturn<EpisodeFormValues> }) {
  const { clock } = useServices();
  const { control } = form;
  const [startAt, endAt] = useWatch({ control, name: ['startAt', 'endAt'] });
  const { errors } = useFormState({ control });
  /** The end to bring back when "Still going on" is turned off again. */
  const [clearedEndAt, setClearedEndAt] = useState<Instant | null>(null);
  const durationMs = getEpisodeDurationMs({ startAt, endAt });

  function changeTime(name: 'startAt' | 'endAt', value: Instant | null) {
    form.setValue(name, value, { shouldDirty: true });
    void form.trigger(['startAt', 'endAt']);
  }

  function toggleOngoing() {
    setClearedEndAt(endAt);
    changeTime('endAt', endAt === null ? (clearedEndAt ?? getCurrentInstant(clock)) : null);
  }

  return (
    <Card>
      <Row isSpread align="baseline">
        <AppText variant="title1">{describeDuration(durationMs)}</AppText>
        <Caption>{getText('episodes.form.duration')}</Caption>
      </Row>
      <Column gap="xs">
        <InstantField
          label={getText('episodes.form.startAt')}
          value={startAt}
          error={errors.startAt?.message}
          onChange={(value) => changeTime('startAt', value)}
        />
        {endAt !== null && (
          <InstantField
            label={getText('episodes.form.endAt')}
            value={endAt}
            onChange={(value) => changeTime('endAt', value)}
          />
        )}
        <FieldError message={errors.endAt?.message} />
      </Column>
      {durationMs !== null && durationMs > LONG_EPISODE_MS && (
        <Banner icon="moon" message={getText('episodes.form.checkEnd')} />
      )}
      <Column gap="xs">
        <Caption>{getText('episodes.startedEarlier.title')}</Caption>
        <Row isWrapping gap="xxs">
          {START_ADJUSTMENTS_MINUTES.map((count) => (
            <Button
              key={count}
              tone="tonal"
              shape="compact"
              label={getText('episodes.startedEarlier.option', { count })}
              accessibilityLabel={getText('episodes.startedEarlier.optionLabel', { count })}
              onPress={() =>
                changeTime('startAt', shiftInstant(startAt, -count * MS_PER_MINUTE, clock))
              }
              style={styles.adjustment}
            />
          ))}
        </Row>
      </Column>
      <CheckboxRow
        label={getText('episodes.form.isOngoing')}
        isChecked={endAt === null}
        onPress={toggleOngoing}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ adjustment: { flexGrow: 1, paddingHorizontal: SPACING.xxs } });
