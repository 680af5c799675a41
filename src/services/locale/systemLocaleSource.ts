import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSource } from './LocaleSource';

export const systemLocaleSource: LocaleSource = {
  getLocaleSettings() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      // Android appends regional preferences as a `-u-` extension, which Formatter sets itself.
      languageTag: languageTag.replace(/-u-.*/, ''),
      regionCode,
      uses24HourClock: uses24hourClock ?? false,
      weekStartsOn: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    };
  },
};
