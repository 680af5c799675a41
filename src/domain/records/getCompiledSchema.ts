import { memoize } from 'es-toolkit/function';
import { z } from 'zod';

import { RECORD_SCHEMAS, type RecordType } from './recordTypes';

/** Returns the schema of `type`, compiled on first use, for validating many records. */
export const getCompiledSchema: <T extends RecordType>(type: T) => (typeof RECORD_SCHEMAS)[T] =
  memoize(<T extends RecordType>(type: T) => z.compile(RECORD_SCHEMAS[type]));
