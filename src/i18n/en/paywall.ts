export const paywall = {
  title: 'Stillpoint Pro',
  tagline: 'Find your triggers and bring a report to your clinician',
  medicationLimit:
    'The free plan includes %{max} active medicines. Pause one, or get Pro for more.',
  benefits: {
    triggers: { title: 'Find your triggers', message: 'Salt, sleep, stress and air pressure' },
    report: { title: 'PDF report for appointments', message: 'Episodes, patterns and ear checks' },
    limits: { title: 'No limits', message: 'Medicines, questions, health history' },
    sync: { title: 'Private sync', message: 'Between your phone and tablet' },
  },
  plans: 'Plans',
  periods: { year: 'Yearly', month: 'Monthly' },
  billed: { year: 'Billed yearly', month: 'Billed monthly' },
  monthlyPrice: '%{price} a month',
  subscribe: { year: 'Subscribe for %{price} a year', month: 'Subscribe for %{price} a month' },
  renewal: 'Renews until you cancel. Episode tracking, daily logs and CSV export are always free.',
  loading: 'Loading prices…',
  waiting: 'Waiting for the store…',
  loadFailed: {
    title: 'Prices didn’t load',
    message: 'The store couldn’t be reached. Check your connection, then try again.',
  },
  unavailable: {
    title: 'Purchases are unavailable',
    message:
      'Pro can’t be bought in this version of the app. Episode tracking, daily logs and CSV export are always free.',
  },
  subscribed: {
    title: 'You have Stillpoint Pro',
    message: 'Change or cancel it in your app store’s subscription settings.',
  },
  restore: 'Restore purchases',
  outcomes: {
    purchased: 'Thank you. Everything is unlocked and ready to use.',
    cancelled: 'You cancelled, and nothing was charged.',
    pending: 'Your purchase is waiting for approval. Pro starts once the store confirms it.',
    purchaseFailed: 'The purchase didn’t go through, and nothing changed. You can try again.',
    restored: 'Stillpoint Pro is restored.',
    nothingToRestore: 'No current subscription was found for this store account.',
    restoreFailed: 'The store couldn’t be reached. Check your connection, then try again.',
    unsaved:
      'Your subscription status wasn’t saved. Free up some storage, then choose Restore purchases.',
  },
  settingsTitle: 'Subscription',
  status: {
    free: 'You’re on the free plan',
    active: 'Active',
    activeUntil: 'Active until %{date}',
    unconfirmed: 'Renewal not confirmed yet. Reminders continue.',
  },
};
