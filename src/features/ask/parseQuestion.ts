import { normalizeText } from './parser/normalizeText';
import { resolveIntent } from './parser/resolveIntent';
import { resolveComparedRanges, resolveRange } from './parser/resolveRanges';
import { tokenize } from './parser/tokenize';
import type { DateContext, Query } from './Query';

/** Returns the query that `text` asks for, or null unless the query accounts for every word. */
export function parseQuestion(text: string, context: DateContext): Query | null {
  const tokens = tokenize(normalizeText(text), context);
  const intent = tokens && resolveIntent(tokens);
  if (!intent) return null;
  const ranges =
    intent.kind === 'comparison'
      ? resolveComparedRanges(tokens, context)
      : resolveRange(tokens, intent.subject, context);
  return ranges && { ...intent, ...ranges };
}
