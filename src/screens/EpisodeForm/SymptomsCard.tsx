import { union, xor } from 'es-toolkit/array';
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
  const options = listSymptomOptions(useRecords('episodes'), value);
  /** The text of the user's own symptom, or null while that field is closed. */
  const [customText, setCustomText] = useState<string | null>(null);
  const isCustomTextTooLong = (customText ?? '').trim().length > MAX_LABEL_LENGTH;

  function addCustomSymptom() {
    if (isCustomTextTooLong) return;
    const symptom = resolveSymptom(customText ?? '', options);
    if (symptom) onChange(union(value, [symptom]));
    setCustomText(null);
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
        {customText === null && (
          <Button
            tone="tonal"
            shape="pill"
            icon="add"
            label={getText('episodes.form.addSymptom')}
            onPress={() => setCustomText('')}
          />
        )}
      </Row>
      {customText !== null && (
        <TextField
          label={getText('episodes.form.customSymptom')}
          autoFocus
          returnKeyType="done"
          value={customText}
          onChangeText={setCustomText}
          onSubmitEditing={addCustomSymptom}
          onBlur={addCustomSymptom}
          error={
            isCustomTextTooLong
              ? getText('common.validation.tooLong', { max: MAX_LABEL_LENGTH })
              : undefined
          }
        />
      )}
    </Card>
  );
}
