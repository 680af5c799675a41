import { I18n } from 'i18n-js';

import { en } from './en';

interface PluralForms {
  one: string;
  other: string;
}

type TextPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${TextPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = TextPaths<typeof en>;

const i18n = new I18n({ en });

/** Returns the user-visible string at `key`. `values.count` selects the plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
