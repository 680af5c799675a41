import { useRef, useState } from 'react';

import { useRuntime } from '~/hooks/useRuntime';
import type { Runtime } from '~/state/runtime';

import type { BillingOutcome } from './purchases';

/** Runs one purchase or restore at a time, and passes its outcome to `onOutcome`. */
export function useBillingAction(onOutcome: (outcome: BillingOutcome) => void) {
  const runtime = useRuntime();
  const [isBusy, setIsBusy] = useState(false);
  // The ref blocks a second press that arrives before the state has rendered.
  const isBusyRef = useRef(false);

  async function runAction(action: (runtime: Runtime) => Promise<BillingOutcome>): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    const outcome = await action(runtime);
    isBusyRef.current = false;
    setIsBusy(false);
    onOutcome(outcome);
  }

  return { isBusy, runAction };
}
