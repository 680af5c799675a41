import { z } from 'zod';

import { MAX_QUESTION_LENGTH } from '~/domain/records/question';
import { getText } from '~/i18n/getText';

export const questionFormSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, getText('ask.emptyQuestion'))
    .max(MAX_QUESTION_LENGTH, getText('common.validation.tooLong', { max: MAX_QUESTION_LENGTH })),
});
