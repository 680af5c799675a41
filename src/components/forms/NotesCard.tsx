import { MAX_NOTES_LENGTH } from '~/domain/records/commonFields';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TextField } from './TextField';

interface Props {
  value: string;
  onChange: (value: string) => void;
  placeholder?: string;
  error?: string;
}

/** Accepts text over the limit, so that pasted text is never cut off silently. */
export function NotesCard({ value, onChange, placeholder, error }: Props) {
  const { formatInteger } = useFormatter();
  return (
    <Card>
      <CardHeader
        title={getText('common.notes')}
        color="onSurface"
        detail={getText('common.valueOutOf', {
          value: formatInteger(value.length),
          max: formatInteger(MAX_NOTES_LENGTH),
        })}
      />
      <TextField
        label={getText('common.notes')}
        isLabelHidden
        multiline
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        error={error}
      />
    </Card>
  );
}
