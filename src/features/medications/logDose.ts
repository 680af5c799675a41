import { noop } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util';

import type { Dose } from '~/domain/doses';
import type { DoseStatus } from '~/domain/records/doseEvent';
import { getText } from '~/i18n/getText';
import { getCurrentInstant } from '~/services/clock/Clock';
import { showNotice, type Runtime } from '~/state/runtime';

function undoDose(runtime: Runtime, doseId: string): void {
  const [error] = attempt(() => runtime.diary.deleteRecord('doseEvents', doseId));
  if (error) showNotice(runtime, { message: getText('common.saveFailed') });
}

/** Stores a pending `dose` as taken now or as skipped. Throws on a failed write. */
export function storeDose({ diary, services }: Runtime, dose: Dose, status: DoseStatus): void {
  const { clock, haptics, notifier } = services;
  const takenAt = status === 'taken' ? getCurrentInstant(clock) : null;
  diary.saveRecord('doseEvents', { ...dose, status, takenAt });
  haptics.playSuccess();
  // A notification that stays visible is harmless: opening it reports the dose as logged.
  if (dose.reminderId) notifier.dismissReminder(dose.reminderId).catch(noop);
}

/** Stores `dose`, then confirms it in a notice that offers Undo. Throws on a failed write. */
export function logDose(runtime: Runtime, dose: Dose, status: DoseStatus): void {
  storeDose(runtime, dose, status);
  showNotice(runtime, {
    message: getText(`medications.logged.${status}`, { name: dose.name }),
    action: { label: getText('common.undo'), onPress: () => undoDose(runtime, dose.id) },
  });
}
