export const sync = {
  subtitle: 'The same diary on your phone and tablet.',
  switchTitle: 'Sync this device',
  switchSubtitle: 'A private copy for your other devices, with Pro',
  entryCount: { one: '%{formattedCount} entry', other: '%{formattedCount} entries' },
  intro: {
    title: 'Only you can read it',
    message:
      'Your diary is locked on this device before it’s sent. If you lose your phone, your sync key brings everything back.',
    turnOn: 'Turn on sync',
    turningOn: 'Turning on…',
    pausedTitle: 'Sync is off on this device',
    pausedMessage:
      'Your synced copy is still there. New entries stay here until you turn sync back on.',
    lockedTitle: 'Keep a private copy',
    unavailableTitle: 'Sync isn’t available',
    unavailableMessage:
      'This version of Stillpoint can’t sync. To move or protect your diary, save a backup.',
  },
  privacy: {
    title: 'How it stays private',
    accountTitle: 'No name, email or password',
    accountMessage: 'One sync key links your devices.',
    encryptionTitle: 'Locked with your key',
    encryptionMessage: 'Nobody else can read your entries, and that includes us.',
    metadataTitle: 'What the server can see',
    metadataMessage: 'How many entries of each kind there are, and when they were saved.',
  },
  status: {
    on: 'On',
    off: 'Off',
    unavailable: 'Unavailable',
    needsAttention: 'Needs attention',
    upToDate: 'Up to date',
    waiting: 'Waiting to sync',
    syncing: 'Syncing…',
    downloading: 'Downloading your diary',
    downloadedSoFar: '%{entries} so far',
    uploading: 'Uploading your diary',
    uploadedOf: '%{completedCount} of %{entries}',
    keepUsing: 'You can keep using Stillpoint. If you close it, sync picks up where it left off.',
    offline: 'You’re offline',
    failed: 'Couldn’t sync',
    uploadsPaused: 'Uploads are paused',
    lastSyncedToday: 'Last synced today at %{time}',
    lastSyncedOn: 'Last synced %{date} at %{time}',
    neverSynced: 'Not synced yet',
    pendingCount: {
      one: '%{formattedCount} change is saved here and waiting to sync.',
      other: '%{formattedCount} changes are saved here and waiting to sync.',
    },
    syncNow: 'Sync now',
  },
  notes: {
    setupFailedTitle: 'Sync is still off',
    setupFailures: {
      offline: 'You’re offline. Connect, then try again. Your diary is safe on this device.',
      unavailable:
        'The sync service didn’t answer in time. Try again in a little while. Your diary is safe on this device.',
      refused:
        'The sync service turned down the sign-in. Check your subscription, then try again. Your diary is safe on this device.',
      noReceipt:
        'The app store didn’t confirm your subscription. Restore purchases in Settings, then try again.',
      unknownKey:
        'No synced diary has this key. It may have been deleted. Check the key on your other device.',
      purchaseInUse:
        'Your subscription already has a synced diary. Join it with its sync key, which you’ll find on your other device.',
      storage: 'The sync key couldn’t be saved. Check that this device has free storage.',
    },
    enterKey: 'Enter sync key',
    keyLost: 'I’ve lost my key',
    unavailable: 'The sync service isn’t answering. Stillpoint will keep trying by itself.',
    refused: 'The sync service turned down some changes. Stillpoint will keep trying by itself.',
    storage: 'Sync couldn’t save to this device. Check that it has free storage.',
    expiredTitle: 'Your subscription has ended',
    expired:
      'New entries stay on this device, and sync once you renew. What’s already synced can still be downloaded.',
    purchaseMovedTitle: 'Your subscription has a new sync key',
    purchaseMoved: 'Sync was started over on another device. Join with the new key to carry on.',
    accountDeletedTitle: 'Your synced copy was deleted',
    accountDeleted:
      'It was deleted from another device, so sync is off. The diary on this device is still here. Keep it, or delete it below.',
    keepLocalCopy: 'Keep my diary',
    keyMissingTitle: 'Enter your sync key again',
    keyMissing: 'The key isn’t on this device any more, so sync is off. Your diary is still here.',
    deletionPendingTitle: 'Your synced copy is still to be deleted',
    deletionPendingNotice:
      'This device is cleared. Your synced copy will be deleted once you’re back online.',
    deletionPending:
      'This finishes by itself when Stillpoint is open and connected. Keep the app installed until then.',
    newerEntries: {
      one: '%{count} entry was saved by a newer version of Stillpoint. Update the app to see it.',
      other:
        '%{count} entries were saved by a newer version of Stillpoint. Update the app to see them.',
    },
    unreadableEntries: {
      one: '%{count} synced entry couldn’t be read, so it was left out. The rest synced as usual.',
      other:
        '%{count} synced entries couldn’t be read, so they were left out. The rest synced as usual.',
    },
  },
  key: {
    title: 'Sync key',
    row: 'Show sync key',
    rowSubtitle: 'Add a device, or save the key',
    subtitle: 'It adds another device, and brings your diary back if you lose this one.',
    share: 'Save or share key',
    shareFailed: 'The key couldn’t be shared. Write it down instead.',
    warningTitle: 'Nobody can reset this key',
    warning:
      'Keep a copy away from this device, such as in a password manager. Anyone who has it can read or delete your synced diary.',
    loading: 'Getting your key…',
    unreadable: 'The key couldn’t be read. Go back and try again, or look it up on another device.',
    stepsTitle: 'Add another device',
    steps: {
      install: 'Install Stillpoint on it. There’s nothing more to buy.',
      open: 'Open More, then Cloud sync, then Join with a sync key.',
      enter: 'Type or paste this key.',
    },
  },
  join: {
    title: 'Join sync',
    row: 'Join with a sync key',
    rowSubtitle: 'For a second device or a new phone. No purchase needed.',
    subtitle: 'On your other device, open More, then Cloud sync, then Show sync key.',
    field: 'Sync key',
    hint: '32 letters and numbers. Capitals and spaces don’t matter.',
    merge: 'Entries already on this device are added to the synced diary.',
    submit: 'Join',
    submitting: 'Joining…',
    wrongLength: 'A sync key has 32 letters and numbers. This has %{length}.',
    mistyped: 'That key has a typo. Compare it with the original, one group at a time.',
  },
  turnOff: {
    button: 'Turn off sync',
    title: 'Turn off sync on this device?',
    message: 'Your diary stays here, and your other devices keep syncing.',
    confirm: 'Turn off',
  },
  deleteSynced: {
    button: 'Delete synced copy',
    title: 'Delete your synced copy?',
    message:
      'Sync stops on all your devices, and your sync key stops working. Each device keeps the entries it has now.',
    confirm: 'Delete from the cloud',
  },
  startOver: {
    title: 'Start over with a new key?',
    message:
      'Only the entries on this device will sync. Your old synced diary can’t be opened without its key, and devices that use it will stop uploading.',
    confirm: 'Start over',
  },
};
