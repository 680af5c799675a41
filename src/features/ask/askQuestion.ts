import { getInstantDate } from '~/domain/instant';
import type { Answer } from '~/domain/records/question';
import { getTierLimits } from '~/features/entitlement/tier';
import type { Formatter } from '~/i18n/createFormatter';
import { getCurrentInstant } from '~/services/clock/Clock';
import { createRecordId } from '~/state/createRecordId';
import type { Runtime } from '~/state/runtime';

import { answerQuery } from './answers/answerQuery';
import { parseQuestion } from './parseQuestion';
import { getQuestionQuota, getWeekKey } from './questionQuota';

export type AskResult = ({ status: 'answered' } & Answer) | { status: 'unmatched' | 'blocked' };

/** Answers `text` and stores the answer, which uses one question of the quota. Throws when the write fails. */
export function askQuestion(runtime: Runtime, text: string, formatter: Formatter): AskResult {
  const { diary, services } = runtime;
  const askedAt = getCurrentInstant(services.clock);
  const currentDate = getInstantDate(askedAt);
  const query = parseQuestion(text, { currentDate, weekStartsOn: formatter.locale.weekStartsOn });
  if (!query) return { status: 'unmatched' };
  const quota = getQuestionQuota(
    diary.listRecords('questions'),
    getTierLimits(runtime),
    currentDate,
  );
  if (quota?.remainingCount === 0) return { status: 'blocked' };
  const answer = answerQuery(query, { diary, formatter, currentDate });
  const weekKey = getWeekKey(currentDate);
  diary.saveRecord('questions', { id: createRecordId(), askedAt, weekKey, text, ...answer });
  return { status: 'answered', ...answer };
}
