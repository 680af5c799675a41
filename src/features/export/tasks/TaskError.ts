import { getText, type TextKey } from '~/i18n/getText';

interface Details {
  values?: Record<string, string | number>;
  cause?: unknown;
}

/** A failure with a cause that the user can act on. `textKey` selects its explanation. */
export class TaskError extends Error {
  readonly userMessage: string;

  constructor(textKey: TextKey, { values, cause }: Details = {}) {
    super(`Task failed with textKey ${textKey}`, { cause });
    this.userMessage = getText(textKey, values);
  }
}

/** Runs `operation`, and converts its failure to a `TaskError` with `textKey`. */
export async function explainFailure<T>(
  textKey: TextKey,
  operation: () => T | Promise<T>,
): Promise<T> {
  try {
    return await operation();
  } catch (cause) {
    throw new TaskError(textKey, { cause });
  }
}
