import { escape } from 'es-toolkit/string';

/** HTML source that is safe to insert as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

/** Strings and numbers are text. Null, undefined and false render nothing. */
export type Content = Markup | string | number | null | undefined | false | readonly Content[];

export function renderContent(content: Content): string {
  if (typeof content === 'string') return escape(content);
  if (typeof content === 'number') return String(content);
  if (content instanceof Markup) return content.source;
  return content ? content.map(renderContent).join('') : '';
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  );
}
