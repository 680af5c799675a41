export const reminders = {
  channels: { dose: 'Medicine reminders', dailyLog: 'Evening reminder' },
  actions: { taken: 'Taken', skipped: 'Skip' },
  dose: { title: 'Check your %{time} dose', body: 'Mark it as taken or skipped.' },
  evening: { title: 'How was today?', body: 'Your daily log takes about a minute.' },
  outdated: 'That reminder is no longer in your schedule, so nothing was logged.',
  settingsUnavailable: 'Settings didn’t open. Find Stillpoint in your phone’s Settings app.',
  problems: {
    denied: {
      title: 'Reminders are off',
      message: 'Notifications for Stillpoint are turned off in your phone’s settings.',
      action: 'Open phone settings',
    },
    undetermined: {
      title: 'Get your reminders',
      message: 'Allow notifications, and reminders arrive even while the app is closed.',
      action: 'Allow notifications',
    },
    failed: {
      title: 'Some reminders aren’t set',
      message: 'Your phone didn’t accept the latest schedule, so don’t rely on reminders yet.',
      action: 'Try again',
    },
    inexact: {
      title: 'Reminders may be late',
      message: 'Your phone can delay them by an hour until you allow “Alarms & reminders”.',
      action: 'Allow alarms',
    },
  },
  turnedOff: { message: 'Medicine reminders are off on this device.', action: 'Turn on' },
  paused: {
    title: 'Reminders are paused for %{names}',
    message:
      'The free plan reminds you of your first %{max} daily medicines. Keep taking everything as prescribed. You can still log every dose.',
  },
  settings: {
    title: 'Reminders',
    doses: 'Medicine reminders',
    dosesNote: 'On this device',
    showName: 'Show medicine names',
    showNameNote: 'Visible on the lock screen',
    evening: 'Evening reminder',
    eveningNote: 'For your daily log',
    eveningTime: 'Remind me at',
  },
};
