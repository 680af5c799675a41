import type { ContainerTone } from '~/components/containerTones';
import type { HealthStore } from '~/domain/records/healthSample';
import { getText } from '~/i18n/getText';

import type { HealthStatus } from './healthState';

export type HealthAction = 'connect' | 'allowAccess' | 'openStore' | 'retry';

interface StatusNote {
  title: string;
  message: string;
  tone: ContainerTone;
  actions: HealthAction[];
}

type NotedStatus = Exclude<HealthStatus, 'connected'>;

const NOTE_OPTIONS: Record<NotedStatus, Pick<StatusNote, 'tone' | 'actions'>> = {
  off: { tone: 'primary', actions: ['connect'] },
  importing: { tone: 'neutral', actions: [] },
  empty: { tone: 'primary', actions: ['openStore'] },
  denied: { tone: 'warning', actions: ['allowAccess', 'openStore'] },
  unavailable: { tone: 'neutral', actions: [] },
  readFailed: { tone: 'warning', actions: ['retry'] },
  historyFailed: { tone: 'primary', actions: ['retry', 'openStore'] },
  saveFailed: { tone: 'warning', actions: ['retry'] },
};

export function getStoreName(store: HealthStore): string {
  return getText(`health.stores.${store}`);
}

/** Returns what the user should know about `status`, or null when the import works. */
export function describeHealthStatus(status: HealthStatus, store: HealthStore): StatusNote | null {
  if (status === 'connected') return null;
  const noteKey = status === 'empty' && store === 'healthKit' ? 'emptyOrDenied' : status;
  const values = { store: getStoreName(store) };
  return {
    ...NOTE_OPTIONS[status],
    title: getText(`health.notes.${noteKey}.title`, values),
    message: getText(`health.notes.${noteKey}.message`, values),
  };
}
