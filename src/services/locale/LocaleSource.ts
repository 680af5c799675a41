import type { LocaleSettings } from '~/i18n/createFormatter';

export interface LocaleSource {
  getLocaleSettings(): LocaleSettings;
}
