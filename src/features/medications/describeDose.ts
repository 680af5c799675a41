import { getDoseState, type Dose, type DoseState } from '~/domain/doses';
import { getInstantTime, type Instant } from '~/domain/instant';
import type { Formatter } from '~/i18n/createFormatter';
import { getText, joinParts } from '~/i18n/getText';

export interface DoseRowModel {
  dose: Dose;
  state: DoseState;
  timeText: string;
  /** The dose text and the state: `16 mg · due now`. */
  detail: string;
}

export function formatInstantTime(instant: Instant, formatter: Formatter): string {
  return formatter.formatTime(getInstantTime(instant));
}

function describeState(dose: Dose, state: DoseState, formatter: Formatter): string | null {
  if (state === 'upcoming') return null;
  if (dose.takenAt && getInstantTime(dose.takenAt) !== getInstantTime(dose.scheduledAt)) {
    return getText('medications.takenAt', { time: formatInstantTime(dose.takenAt, formatter) });
  }
  return getText(`medications.states.${state}`);
}

export function buildDoseRow(dose: Dose, nowMs: number, formatter: Formatter): DoseRowModel {
  const state = getDoseState(dose, nowMs);
  return {
    dose,
    state,
    timeText: formatInstantTime(dose.scheduledAt, formatter),
    detail: joinParts(dose.dose, describeState(dose, state, formatter)),
  };
}

/** Returns the message for an attempt to log a dose that is already taken or skipped. */
export function describeLoggedDose({ name, takenAt }: Dose, formatter: Formatter): string {
  return takenAt
    ? getText('medications.alreadyTaken', { name, time: formatInstantTime(takenAt, formatter) })
    : getText('medications.alreadySkipped', { name });
}
