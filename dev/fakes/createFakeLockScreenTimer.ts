import type {
  LockScreenTimer,
  LockScreenTimerContent,
} from '~/services/lockScreenTimer/LockScreenTimer';

export interface FakeLockScreenTimer extends LockScreenTimer {
  getContent(): LockScreenTimerContent | null;
}

export function createFakeLockScreenTimer(): FakeLockScreenTimer {
  let shownContent: LockScreenTimerContent | null = null;
  return {
    async showTimer(content) {
      shownContent = content;
    },
    async hideTimer() {
      shownContent = null;
    },
    getContent: () => shownContent,
  };
}
