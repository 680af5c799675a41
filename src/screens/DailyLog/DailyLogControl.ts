import type { Control } from 'react-hook-form';

import type { DailyLogInput, DailyLogSubmission } from '~/features/dailyLog/dailyLogForm';

export type DailyLogControl = Control<DailyLogInput, unknown, DailyLogSubmission>;
