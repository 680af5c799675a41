import { xor } from 'es-toolkit/array';
import { useState } from 'react';

import { Button } from '~/components/Button';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { Chip } from '~/components/Chip';
import { TextField } from '~/components/forms/TextField';
import { Row } from '~/components/Row';
import { MAX_LABEL_LENGTH } from '~/domain/records/commonFields';
import { listSymptomOptions, resolveSymptom } from '~/features/episodes/episodeForm';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

interface Props {
  value: string[];
  onChange: (symptoms: string[]) => void;
}

export function SymptomsCard({ value, onChange }: Props) {
  /** The open field for the user's own symptom, and the entry of `value` that it has added. */
  const [draft, setDraft] = useState<{ text: string; addedSymptom?: string } | null>(null);
  const otherSymptoms = value.filter((symptom) => symptom !== draft?.addedSymptom);
  const options = listSymptomOptions(useRecords('episodes'), otherSymptoms);
  const isDraftTooLong = (draft?.text.trim().length ?? 0) > MAX_LABEL_LENGTH;

  function closeDraft() {
    if (!isDraftTooLong) setDraft(null);
  }

  /** Typed text joins `value` at once, so that Save keeps it without a confirmation. */
  function changeDraft(text: string) {
    const symptom = resolveSymptom(text, options);
    const isAddition = symptom !== '' && !otherSymptoms.includes(symptom);
    setDraft({ text, addedSymptom: isAddition ? symptom : undefined });
    onChange(isAddition ? [...otherSymptoms, symptom] : otherSymptoms);
  }

  return (
    <Card>
      <CardHeader title={getText('episodes.form.symptoms')} color="onSurface" />
      <Row isWrapping>
        {options.map((symptom) => (
          <Chip
            key={symptom}
            label={getSymptomLabel(symptom)}
            isSelected={value.includes(symptom)}
            onPress={() => onChange(xor(value, [symptom]))}
          />
        ))}
        {!draft && (
          <Button
            tone="tonal"
            shape="pill"
            icon="add"
            label={getText('episodes.form.addSymptom')}
            onPress={() => setDraft({ text: '' })}
          />
        )}
      </Row>
      {draft && (
        <TextField
          label={getText('episodes.form.customSymptom')}
          autoFocus
          returnKeyType="done"
          value={draft.text}
          onChangeText={changeDraft}
          onBlur={closeDraft}
          error={
            isDraftTooLong
              ? getText('common.validation.tooLong', { max: MAX_LABEL_LENGTH })
              : undefined
          }
        />
      )}
    </Card>
  );
}
