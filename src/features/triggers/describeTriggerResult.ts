import { clamp } from 'es-toolkit/math';

import {
  MIN_EPISODES,
  MIN_FACTOR_DAYS,
  type EvidenceLevel,
  type FactorComparison,
} from '~/domain/analyzeFactor';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

import type { TriggerResult } from './analyzeTriggers';

/** How many days of one group were followed by an episode. */
export interface GroupCount {
  /** `Stress 4 or more`, or `Other days`. */
  label: string;
  /** `9 of 21 days`. */
  text: string;
  /** From 0 to 1. */
  outcomeRate: number;
}

export interface TriggerDescription {
  /** `High salt`. */
  name: string;
  /** `Episodes 2.1× more likely after high-salt days`, `No clear link…` or `Not enough data`. */
  sentence: string;
  /** The part of `sentence` that states the effect. Null without an association. */
  effect: string | null;
  /** `Consistent pattern`, `Early sign` or `Could be chance`. Null without an association. */
  evidenceLabel: string | null;
  /** Null when there is not enough data. */
  counts: { bucket: GroupCount; other: GroupCount } | null;
  /** What the diary still lacks. Null when there is enough data. */
  missingData: string | null;
}

/** A group without outcomes gives no usable ratio, so its effect has no number. */
function describeEffect({ association, ratio }: FactorComparison, formatter: Formatter): string {
  if (ratio === null) return getText('triggers.effects.moreLikely');
  if (ratio === 0) return getText('triggers.effects.lessLikely');
  return association === 'moreLikely'
    ? getText('triggers.effects.timesMoreLikely', { ratio: formatter.formatNumber(ratio) })
    : getText('triggers.effects.percentLessLikely', {
        percent: clamp(Math.round(100 * (1 - ratio)), 99),
      });
}

function describeGroup(label: string, outcomeCount: number, dayCount: number): GroupCount {
  return {
    label,
    text: getText('triggers.outcomeCount', { outcomeCount, count: dayCount }),
    outcomeRate: outcomeCount / dayCount,
  };
}

function describeMissingData({ factorId, factorDayCount, episodeCount }: TriggerResult): string {
  const missingDayCount = MIN_FACTOR_DAYS - factorDayCount;
  const missingEpisodeCount = MIN_EPISODES - episodeCount;
  if (missingDayCount > 0) {
    const key = factorId === 'pressureDrop' ? 'readingDays' : 'loggedDays';
    return getText(`triggers.missing.${key}`, { count: missingDayCount });
  }
  if (missingEpisodeCount > 0) {
    return getText('triggers.missing.episodes', { count: episodeCount, min: MIN_EPISODES });
  }
  return getText('triggers.missing.comparison', {
    days: getText(`triggers.factors.${factorId}.days`),
  });
}

/** Returns the wording of `result` that the screens, the PDF and the CSV share. */
export function describeTriggerResult(
  result: TriggerResult,
  formatter: Formatter,
): TriggerDescription {
  const factorKey = `triggers.factors.${result.factorId}` as const;
  const name = getText(`${factorKey}.name`);
  if (result.association === 'notEnoughData') {
    return {
      name,
      sentence: getText('triggers.notEnoughData'),
      effect: null,
      evidenceLabel: null,
      counts: null,
      missingData: describeMissingData(result),
    };
  }
  const days = getText(`${factorKey}.days`);
  const effect = result.association === 'none' ? null : describeEffect(result, formatter);
  return {
    name,
    sentence: effect
      ? getText('triggers.associationSentence', { effect, days })
      : getText('triggers.noLinkSentence', { days }),
    effect,
    evidenceLabel: effect && getText(`triggers.evidence.${result.evidenceLevel}.label`),
    counts: {
      bucket: describeGroup(
        getText(`${factorKey}.bucket`),
        result.bucketOutcomeCount,
        result.bucketDayCount,
      ),
      other: describeGroup(
        getText('triggers.otherDays'),
        result.otherOutcomeCount,
        result.otherDayCount,
      ),
    },
    missingData: null,
  };
}

/** Returns null for a result without an association, which carries no evidence label. */
export function getEvidenceLevel(result: TriggerResult): EvidenceLevel | null {
  const hasAssociation = result.association === 'moreLikely' || result.association === 'lessLikely';
  return hasAssociation ? result.evidenceLevel : null;
}

export function hasEvidence(result: TriggerResult): boolean {
  return result.association !== 'notEnoughData' && result.evidenceLevel !== 'none';
}

/** Returns `Likely affects you`, `No clear effect` or `Not enough data`. */
export function getPressureSensitivityLabel(result: TriggerResult): string {
  if (result.association === 'notEnoughData') return getText('triggers.notEnoughData');
  return result.association === 'moreLikely' && hasEvidence(result)
    ? getText('triggers.pressure.likelyAffects')
    : getText('triggers.pressure.noClearEffect');
}
