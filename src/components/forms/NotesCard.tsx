import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { MAX_NOTES_LENGTH } from '~/domain/records/commonFields';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { TextField } from './TextField';

type Props<Input extends FieldValues, Output> = Pick<
  UseControllerProps<Input, FieldPath<Input>, Output>,
  'control' | 'name'
> & { placeholder: string };

/** Accepts text over the limit, so that pasted text is never cut off silently. */
export function NotesCard<Input extends FieldValues, Output>({
  control,
  name,
  placeholder,
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { formatInteger } = useFormatter();
  const max = formatInteger(MAX_NOTES_LENGTH);
  return (
    <Card>
      <CardHeader
        title={getText('common.notes')}
        color="onSurface"
        detail={getText('common.valueOutOf', {
          value: formatInteger(field.value.length),
          max,
        })}
      />
      <TextField
        label={getText('common.notes')}
        isLabelHidden
        multiline
        value={field.value}
        onChangeText={field.onChange}
        placeholder={placeholder}
        error={fieldState.error && getText('common.validation.tooLong', { max })}
      />
    </Card>
  );
}
