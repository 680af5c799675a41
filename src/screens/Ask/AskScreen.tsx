import { orderBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { EmptyRow } from '~/components/EmptyRow';
import { ListScreen } from '~/components/ListScreen';
import { SectionHeader } from '~/components/SectionHeader';
import { toEpochMs } from '~/domain/instant';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecords } from '~/hooks/useDiary';
import { getText } from '~/i18n/getText';

import { AnswerCard } from './AnswerCard';
import { QuestionForm } from './QuestionForm';

export function AskScreen() {
  const questions = useRecords('questions');
  const currentDate = useCurrentDate();
  const latestFirst = useMemo(
    () => orderBy(questions, [({ askedAt }) => toEpochMs(askedAt), 'updatedAt'], ['desc', 'desc']),
    [questions],
  );
  return (
    <ListScreen
      back={{ label: getText('common.tabs.more') }}
      title={getText('more.ask')}
      subtitle={getText('ask.subtitle')}
      items={latestFirst}
      getItemKey={({ id }) => id}
      renderItem={(question) => <AnswerCard question={question} currentDate={currentDate} />}
      emptyState={
        <EmptyRow
          icon="chatbubble-ellipses-outline"
          title={getText('ask.empty.title')}
          message={getText('ask.empty.message')}
        />
      }
    >
      <QuestionForm />
      <SectionHeader title={getText('ask.pastAnswers')} />
    </ListScreen>
  );
}
