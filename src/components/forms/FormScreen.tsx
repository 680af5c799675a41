import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';

import { Button } from '../Button';
import { Screen } from '../Screen';
import { DiscardDialog } from './DiscardDialog';
import { FieldError } from './FieldError';

interface Props<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  title: string;
  subtitle?: string;
  saveLabel: string;
  /** Writes the validated values and throws on failure. Returning false keeps the form open. */
  onSave: (values: Output) => void | false;
  /** `onDelete` throws on failure. */
  deletion?: { label: string; onDelete: () => void };
  cancelLabel?: string;
  headerAccessory?: ReactNode;
  isWide?: boolean;
  children: ReactNode;
}

/**
 * A form with a pinned Save button. It saves once however often Save is pressed, keeps its content
 * when the write fails, and asks before discarding edits.
 */
export function FormScreen<Input extends FieldValues, Output>(props: Props<Input, Output>) {
  const { form, saveLabel, onSave, deletion, cancelLabel, children, ...screenProps } = props;
  const { isDirty, isSubmitted, errors } = form.formState;
  const navigation = useNavigation();
  const { haptics } = useServices();
  // The ref blocks a second press that arrives before the state has rendered.
  const hasWrittenRef = useRef(false);
  const [status, setStatus] = useState<'editing' | 'failed' | 'written'>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && status !== 'written', ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (status === 'written') navigation.goBack();
  }, [status, navigation]);

  function writeAndClose(write: () => void | false) {
    if (hasWrittenRef.current) return;
    try {
      if (write() === false) return;
    } catch {
      return setStatus('failed');
    }
    hasWrittenRef.current = true;
    haptics.playSuccess();
    setStatus('written');
  }

  const submitForm = () => form.handleSubmit((values) => writeAndClose(() => onSave(values)))();
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;

  return (
    <Screen
      {...screenProps}
      back={{ label: cancelLabel ?? getText('common.cancel'), hasChevron: false }}
      footer={
        <>
          {hasFieldErrors && <FieldError message={getText('common.validation.summary')} />}
          {status === 'failed' && <FieldError message={getText('common.saveFailed')} />}
          <Button label={saveLabel} onPress={submitForm} />
        </>
      }
    >
      {children}
      {deletion && (
        <Button
          tone="destructive"
          icon="trash-outline"
          label={deletion.label}
          onPress={() => writeAndClose(deletion.onDelete)}
        />
      )}
      {blockedAction && (
        <DiscardDialog
          onKeep={() => setBlockedAction(null)}
          onDiscard={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
    </Screen>
  );
}
