export const legal = {
  privacy: {
    title: 'Privacy',
    summary:
      'Your diary stays on this device. Stillpoint has no ads, analytics or crash reporting, and its developer can’t read your entries.',
    sections: {
      stored: {
        title: 'What is stored',
        body: 'Your episodes, daily logs, ear checks, hearing tests, treatments, medicines, doses, questions, milestones, pressure readings, health values and settings, including an emergency contact if you add one. They’re protected by your phone’s own encryption. Questions are answered on the device.',
      },
      health: {
        title: 'Health data',
        body: 'If you allow it, Stillpoint reads values such as sleep, steps, heart rate, blood pressure, noise, sodium and caffeine from Apple Health or Health Connect. It keeps one value a day for each, to show beside your episodes and to pre-fill your daily log. It never writes to your health store.',
      },
      location: {
        title: 'Pressure and location',
        body: 'Air pressure comes from your phone’s barometer. If you allow location, it’s rounded to about 10 km and used only to avoid comparing readings from different places. No weather service is contacted.',
      },
      reminders: {
        title: 'Your lock screen',
        body: 'Reminders are scheduled on this device, and name a medicine only if you turn that on. The episode timer shows no symptom or diagnosis.',
      },
      exports: {
        title: 'Reports and backups',
        body: 'A PDF, spreadsheet or backup file leaves this device only when you share it. These files aren’t encrypted, so anyone who has one can read it. Stillpoint removes its own copy the next time it starts.',
      },
      phoneBackups: {
        title: 'Changing phones',
        body: 'Your diary is left out of iCloud and Google cloud backups. Before you replace or reset your phone, save a backup file in Settings or turn on cloud sync. Otherwise the diary can be lost. Android’s direct phone-to-phone transfer does include it.',
      },
      sync: {
        title: 'Cloud sync',
        body: 'Sync is off until you turn it on, and while it’s off your diary is sent nowhere. When it’s on, each entry is encrypted on your device before it’s stored with Google Firebase. Only your sync key can unlock it, and nobody can reset that key.',
      },
      server: {
        title: 'What the sync server can see',
        body: 'A random account number, your IP address, your subscription and its store receipt, how many entries of each kind you have, their size, and when each was changed and uploaded. It can’t see what an entry says, and it never gets your name or email address.',
      },
      purchases: {
        title: 'Purchases',
        body: 'Apple or Google handles payment. Stillpoint learns only which plan you have and when it ends, never your payment details.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Delete all data, in Settings, removes your diary, reminders and exported files from this device, along with the synced copy. If you’re offline, the synced copy is deleted once you reconnect. Files you’ve shared, and the diary on your other devices, stay until you delete them there.',
      },
    },
  },
  terms: {
    title: 'Terms',
    summary: 'Stillpoint is a personal diary. It doesn’t diagnose or treat any condition.',
    sections: {
      medical: {
        title: 'Not medical advice',
        body: 'Patterns, answers and articles are for information, and for talking with your clinician. Stillpoint never suggests a dose. Don’t start, stop or change a treatment because of it. In an emergency, call your local emergency number.',
      },
      reminders: {
        title: 'Reminders can fail',
        body: 'Your phone can delay or silence a reminder: when it’s switched off, saving battery or in a focus mode, or when the app hasn’t been opened for months. Open Stillpoint after you change time zones. Don’t rely on reminders alone for a medicine you must not miss.',
      },
      subscription: {
        title: 'Stillpoint Pro',
        body: 'Pro is a subscription billed by your app store, at the price shown before you buy. It renews until you cancel it in the store’s subscription settings. The store also handles refunds. Deleting the app or your data doesn’t cancel it.',
      },
      lapse: {
        title: 'If Pro ends',
        body: 'You keep every entry and every medicine. Reminders continue for your first two daily medicines, and Stillpoint tells you which others are paused. Episode tracking, daily logs, CSV export and backups stay free.',
      },
      ownership: {
        title: 'Your diary is yours',
        body: 'You own what you enter. The developer can’t read it, and can’t recover a lost diary or sync key, so keep a backup.',
      },
      warranty: {
        title: 'No warranty',
        body: 'Stillpoint is provided as it is, without a warranty, as far as the law allows. Nothing here limits your rights as a consumer.',
      },
    },
  },
};
