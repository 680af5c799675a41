export const settings = {
  display: 'Display',
  appearance: 'Appearance',
  appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  units: 'Units',
  unitSystems: { metric: 'Metric', imperial: 'Imperial' },
  unitExamples: { metric: 'L, km/h, hPa', imperial: 'fl oz, mph, inHg' },
  diary: 'Diary',
  notSet: 'Not set',
  hideStreak: 'Hide episode-free count',
  hideStreakHint: 'Also hides milestones',
  contact: {
    title: 'Emergency contact',
    explanation: 'Your help card gets a button that calls this person.',
    name: 'Name',
    phoneNumber: 'Phone number',
    invalidPhoneNumber: 'Enter a phone number in digits, with + for a country code.',
    save: 'Save contact',
    remove: 'Remove contact',
  },
  sodiumTarget: {
    title: 'Sodium target',
    explanation:
      'If you and your clinician have agreed a daily amount, it shows beside sodium in your daily log.',
    amount: 'Daily target',
    save: 'Save target',
    remove: 'Remove target',
  },
  invalidRecords: {
    title: { one: '1 entry couldn’t be read', other: '%{count} entries couldn’t be read' },
    message:
      'Damaged entries are set aside on this phone, unchanged. The rest of your diary is fine, and restoring a backup can bring them back.',
  },
  deleteAll: {
    action: 'Delete all data',
    firstTitle: 'Delete all data?',
    firstMessage:
      'This removes every episode, log, medicine and setting from this phone, and your synced copy if you have one.',
    secondTitle: 'This can’t be undone',
    secondMessage: 'Unless you saved a backup file, your diary will be gone for good.',
    confirm: 'Delete everything',
    keep: 'Keep my diary',
    failed: 'Some data couldn’t be deleted. Please try again.',
  },
};
