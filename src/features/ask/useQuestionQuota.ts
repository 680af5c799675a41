import { useTierLimits } from '~/features/entitlement/useTier';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useRecords } from '~/hooks/useDiary';

import { getQuestionQuota, type QuestionQuota } from './questionQuota';

export function useQuestionQuota(): QuestionQuota | null {
  return getQuestionQuota(useRecords('questions'), useTierLimits(), useCurrentDate());
}
