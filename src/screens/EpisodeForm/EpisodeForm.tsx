import { Controller } from 'react-hook-form';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { FormScreen } from '~/components/forms/FormScreen';
import { NotesCard } from '~/components/forms/NotesCard';
import { RatingCard } from '~/components/forms/RatingCard';
import { SegmentedControl } from '~/components/SegmentedControl';
import { TwoColumns } from '~/components/TwoColumns';
import { EARS } from '~/domain/records/commonFields';
import { MAX_SEVERITY, MIN_SEVERITY } from '~/domain/records/episode';
import { getSeverityBand } from '~/features/episodes/episodeForm';
import { useEpisodeForm, type EpisodeFormSource } from '~/features/episodes/useEpisodeForm';
import { getText } from '~/i18n/getText';

import { SymptomsCard } from './SymptomsCard';
import { TimesCard } from './TimesCard';

interface Props extends EpisodeFormSource {
  title: string;
  cancelLabel?: string;
}

export function EpisodeForm({ title, cancelLabel, ...source }: Props) {
  const { form, saveValues, deleteEpisode } = useEpisodeForm(source);
  const { control } = form;
  return (
    <FormScreen
      isWide
      form={form}
      title={title}
      cancelLabel={cancelLabel}
      saveLabel={getText('episodes.form.save')}
      onSave={saveValues}
      deletion={
        deleteEpisode && { label: getText('episodes.form.delete'), onDelete: deleteEpisode }
      }
    >
      <TwoColumns
        first={
          <>
            <TimesCard form={form} />
            <Controller
              control={control}
              name="severity"
              render={({ field: { value, onChange } }) => (
                <RatingCard
                  title={getText('episodes.form.severityTitle')}
                  caption={getText(`episodes.form.severityBands.${getSeverityBand(value)}`)}
                  label={getText('episodes.form.severity')}
                  color="episode"
                  min={MIN_SEVERITY}
                  max={MAX_SEVERITY}
                  minLabel={getText('episodes.form.severityMin')}
                  maxLabel={getText('episodes.form.severityMax')}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </>
        }
        second={
          <>
            <Controller
              control={control}
              name="symptoms"
              render={({ field }) => <SymptomsCard value={field.value} onChange={field.onChange} />}
            />
            <Card>
              <CardHeader title={getText('episodes.form.ear')} color="onSurface" />
              <Controller
                control={control}
                name="ear"
                render={({ field }) => (
                  <SegmentedControl
                    accessibilityLabel={getText('episodes.form.ear')}
                    segments={EARS.map((ear) => ({
                      value: ear,
                      label: getText(`records.ears.${ear}`),
                    }))}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </Card>
            <NotesCard
              control={control}
              name="notes"
              placeholder={getText('episodes.form.notesPlaceholder')}
            />
          </>
        }
      />
    </FormScreen>
  );
}
