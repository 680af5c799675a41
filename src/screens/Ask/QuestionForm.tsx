import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Banner } from '~/components/Banner';
import { Column } from '~/components/Column';
import { FieldError } from '~/components/forms/FieldError';
import { askQuestion, type AskResult } from '~/features/ask/askQuestion';
import { questionFormSchema } from '~/features/ask/questionForm';
import { useQuestionQuota } from '~/features/ask/useQuestionQuota';
import { useFormatter } from '~/hooks/useFormatter';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';

import { QuestionField } from './QuestionField';
import { QuotaBanner } from './QuotaBanner';
import { QuotaIndicator } from './QuotaIndicator';
import { Suggestions } from './Suggestions';

function describeResult(result: AskResult): string {
  if (result.status === 'answered') return result.answer;
  return getText(result.status === 'blocked' ? 'ask.quota.blocked' : 'ask.unmatched.title');
}

/** Keeps the typed text unless the question was answered and stored. */
export function QuestionForm() {
  const formatter = useFormatter();
  const runSave = useSaveAction();
  const quota = useQuestionQuota();
  const [status, setStatus] = useState<AskResult['status']>();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(questionFormSchema),
    defaultValues: { text: '' },
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const isQuotaUsed = quota?.remainingCount === 0;

  function changeText(text: string) {
    setStatus(undefined);
    field.onChange(text);
  }

  const submitQuestion = handleSubmit(({ text }) => {
    Keyboard.dismiss();
    runSave((runtime) => {
      const result = askQuestion(runtime, text, formatter);
      AccessibilityInfo.announceForAccessibility(describeResult(result));
      setStatus(result.status);
      if (result.status === 'answered') reset();
    });
  });

  const quotaError = isQuotaUsed && status === 'blocked' ? getText('ask.quota.blocked') : undefined;
  const unmatchedNote = quota ? ` ${getText('ask.unmatched.notCounted')}` : '';
  return (
    <Column gap="sm">
      <QuestionField
        value={field.value}
        onChangeText={changeText}
        onSubmit={() => void submitQuestion()}
      />
      <FieldError message={fieldState.error?.message ?? quotaError} />
      {quota && <QuotaIndicator quota={quota} />}
      {status === 'unmatched' && (
        <Banner
          tone="neutral"
          title={getText('ask.unmatched.title')}
          message={getText('ask.unmatched.message') + unmatchedNote}
        />
      )}
      {isQuotaUsed ? <QuotaBanner quota={quota} /> : <Suggestions onSelect={changeText} />}
    </Column>
  );
}
