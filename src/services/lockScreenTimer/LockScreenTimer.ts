export interface LockScreenTimerContent {
  /** Epoch milliseconds from which the timer counts up. */
  startMs: number;
  title: string;
  subtitle: string;
  /** The link that a tap opens. */
  url: string;
}

/** A timer that the operating system draws and advances while the app is not running. */
export interface LockScreenTimer {
  /** Shows the timer, replacing any other. Rejects if the system refuses it. */
  showTimer(content: LockScreenTimerContent): Promise<void>;
  hideTimer(): Promise<void>;
}
