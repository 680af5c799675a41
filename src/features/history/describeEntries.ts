import { upperFirst } from 'es-toolkit/string';

import { getAmountUnits } from '~/domain/amountUnits';
import type { CalendarDate } from '~/domain/calendarDate';
import { getInstantTime } from '~/domain/instant';
import type { DailyLog } from '~/domain/records/dailyLog';
import type { EarCheck } from '~/domain/records/earCheck';
import type { Episode } from '~/domain/records/episode';
import type { Preferences } from '~/domain/records/preferences';
import { formatAmount } from '~/features/dailyLog/formatAmount';
import { describeEpisodeTimes } from '~/features/episodes/describeEpisodeTimes';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import type { Formatter } from '~/i18n/createFormatter';
import { getText, joinParts } from '~/i18n/getText';

interface EntryText {
  title: string;
  subtitle: string;
}

function describeEpisodeStatus({ endAt, severity }: Episode): string {
  if (endAt === null) return getText('history.episode.ongoing');
  return severity === null
    ? getText('history.episode.unrated')
    : getText('history.episode.severity', { severity });
}

export function describeEpisode(
  episode: Episode,
  date: CalendarDate,
  formatter: Formatter,
): EntryText {
  const lines = [
    describeEpisodeTimes(episode, date, formatter),
    episode.symptoms.map(getSymptomLabel).join(', '),
  ];
  return {
    title: joinParts(getText('history.episode.title'), describeEpisodeStatus(episode)),
    subtitle: lines.filter(Boolean).join('\n'),
  };
}

export function describeEarCheck(check: EarCheck, formatter: Formatter): EntryText {
  const { ringing, fullness, muffled } = check;
  const time = formatter.formatTime(getInstantTime(check.takenAt));
  return {
    title: joinParts(getText('earCheck.title'), time),
    subtitle: [
      getText(`records.earNames.${check.ear}`),
      getText('history.earCheckRatings', { ringing, fullness, muffled }),
    ].join('\n'),
  };
}

export function describeDailyLog(
  log: DailyLog,
  preferences: Preferences,
  formatter: Formatter,
): EntryText {
  const units = getAmountUnits(preferences);
  const sodiumText =
    log.sodiumGrams === null
      ? log.sodiumLevel &&
        getText('history.logParts.sodiumLevel', {
          level: getText(`records.sodiumLevels.${log.sodiumLevel}`),
        })
      : formatAmount(log.sodiumGrams, units.sodiumGrams, formatter);
  const amountTexts = (['sleepHours', 'caffeineMg', 'waterL', 'alcoholDrinks'] as const).map(
    (field) => {
      const amount = log[field];
      if (amount === null) return null;
      if (field === 'alcoholDrinks' && amount === 0) return getText('history.logParts.noAlcohol');
      return getText(`history.logParts.${field}`, {
        amount: formatAmount(amount, units[field], formatter),
      });
    },
  );
  const stressText =
    log.stress !== null && getText('history.logParts.stress', { level: log.stress });
  return {
    title: getText('dailyLog.title'),
    subtitle: upperFirst([sodiumText, stressText, ...amountTexts].filter(Boolean).join(', ')),
  };
}
