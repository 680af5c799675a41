export const backup = {
  title: 'Backup',
  subtitle: 'Your diary isn’t in iCloud or Google backups. Keep your own copy for a new phone.',
  settingsRow: 'Back up or restore',
  fileName: 'Stillpoint-backup-%{date}.json',
  noBackup: 'No backup yet',
  lastBackupToday: 'Last backup today',
  lastBackup: 'Last backup %{date}',
  create: {
    title: 'Back up',
    message:
      'One file holds your whole diary. Save it somewhere other than this phone. It has no password, so keep it private.',
    action: 'Create a backup',
    progress: 'Creating your backup',
    failure: 'No backup was made',
  },
  confirmSaved: {
    title: 'Did you save the file?',
    message:
      'Stillpoint can’t see where it went. It only counts as a backup once it’s saved or sent.',
    confirm: 'Yes, it’s saved',
    cancel: 'Not yet',
  },
  read: {
    progress: 'Checking the file',
    failure: 'Nothing was restored',
  },
  restore: {
    title: 'Restore',
    message:
      'Adds a backup’s entries to this diary, including any you’ve deleted since. Newer entries and edits are kept.',
    action: 'Choose a backup file',
    progress: 'Restoring your diary',
    failure: 'The restore didn’t finish',
    done: 'Backup restored',
    writtenCount: {
      one: '%{formattedCount} entry was added or updated.',
      other: '%{formattedCount} entries were added or updated.',
    },
    unchanged: 'Your diary already had everything in this backup.',
  },
  preview: {
    title: 'Restore this backup?',
    message: 'Made on %{date} at %{time}. Nothing on this phone will be removed.',
    empty: 'This backup has no entries.',
    confirm: 'Restore',
  },
  newPhone: { title: 'New phone?', message: 'Bring your diary from a backup' },
  reminder: {
    title: 'Back up your diary',
    message: 'Entries from the last month or more exist only on this phone.',
    action: 'Back up',
    dismiss: 'Dismiss the backup reminder',
  },
  errors: {
    emptyFile: 'This file is empty. Download or copy the backup again.',
    truncated: 'This backup is cut off or damaged. Download or copy it again, or try another one.',
    foreign: 'This file isn’t a Stillpoint backup. Look for one named Stillpoint-backup.',
    newerVersion: 'This backup is from a newer version of Stillpoint. Update the app first.',
    oversized: 'This file is over %{max} MB, which is too large to be a Stillpoint backup.',
    unreadable:
      'This file couldn’t be opened as text. Check that it’s a backup and has downloaded.',
    damaged: 'Part of this backup is missing or was changed. Try another one.',
    invalidRecord: 'This backup is damaged at entry %{position} of “%{type}”. Try another one.',
    fullDisk: 'Your phone doesn’t have enough free storage. Free some up, then restore again.',
    interrupted:
      'Your phone may be out of storage. Nothing was lost. Free some up, then restore again to add the rest.',
  },
};
