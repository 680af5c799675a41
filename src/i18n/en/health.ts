export const health = {
  stores: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  subtitle: 'Daily values beside your episodes.',
  types: {
    steps: 'Steps',
    sleep: 'Sleep',
    heartRate: 'Heart rate',
    hrv: 'Heart rate variability',
    noise: 'Noise around you',
    bpSys: 'Systolic blood pressure',
    bpDia: 'Diastolic blood pressure',
    sodium: 'Sodium',
    caffeine: 'Caffeine',
  },
  units: { steps: 'steps', bpm: 'bpm', ms: 'ms', dB: 'dB', mmHg: 'mmHg' },
  hrvMethods: { healthKit: 'SDNN', healthConnect: 'RMSSD' },
  locked: {
    title: 'Your full health history',
    message: 'The last 30 days are free. Stillpoint Pro shows every year beside your episodes.',
  },
  missingTitle: 'Nothing in this period',
  missingAll: 'Values appear here once your phone, watch or another app records them.',
  manualEntry: { title: 'Log it yourself', message: 'Type sleep and caffeine in the daily log.' },
  connect: {
    title: 'Log more with less typing',
    message: 'Stillpoint can read from %{store}. It never writes to it.',
    prefill: 'Fills in sleep and caffeine in your daily log',
    charts: 'Shows steps, heart rate, blood pressure and more beside your episodes',
    privacy: 'Stays on this phone unless you sync or share it',
    action: 'Connect %{store}',
  },
  onboarding: {
    message:
      '%{store} can fill in your sleep and caffeine, and show steps, heart rate and more beside your episodes.',
    readOnly: 'Only reads, never writes',
    ownEntries: 'Never replaces what you type',
  },
  prefillBadge: 'From Health',
  toggle: 'Read from %{store}',
  toggleHint: 'Fills in sleep and caffeine. Stillpoint never writes to it.',
  manageAccess: 'Choose what is shared',
  privacy: 'How your data is used',
  allowAccess: 'Allow access',
  openStore: 'Open %{store}',
  openFailed: '%{store} couldn’t be opened.',
  status: {
    off: 'Off',
    importing: 'Reading…',
    connected: 'Connected',
    empty: 'No data',
    denied: 'No access',
    unavailable: 'Unavailable',
    readFailed: 'Not updated',
    historyFailed: 'Connected',
    saveFailed: 'Not saved',
  },
  notes: {
    off: {
      title: 'Not being updated',
      message: 'These values were saved earlier. Connect %{store} to add new ones.',
    },
    importing: {
      title: 'Reading from %{store}',
      message: 'You can keep using Stillpoint meanwhile.',
    },
    empty: {
      title: 'No recent data',
      message: '%{store} has nothing from the last 30 days for the kinds of data you allowed.',
    },
    emptyOrDenied: {
      title: 'No recent data',
      message:
        'Either %{store} has nothing from the last 30 days, or access is off. Apple doesn’t tell apps which. To check, open Health, tap your picture, then Apps, then Stillpoint.',
    },
    denied: {
      title: 'Access is off',
      message:
        'Stillpoint can’t read from %{store}. You can still type sleep and caffeine yourself.',
    },
    unavailable: {
      title: '%{store} isn’t available',
      message:
        'It is missing from this device or needs an update. You can still type sleep and caffeine yourself.',
    },
    readFailed: {
      title: 'Some data couldn’t be read',
      message: '%{store} didn’t answer. Everything saved earlier is still here.',
    },
    historyFailed: {
      title: 'Older data couldn’t be read',
      message: 'The last 30 days are up to date. Check that %{store} allows access to past data.',
    },
    saveFailed: {
      title: 'New values weren’t saved',
      message: 'Check that your phone has free storage, then try again.',
    },
  },
};
