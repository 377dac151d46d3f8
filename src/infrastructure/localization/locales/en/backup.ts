export const backup = {
  group: 'Backup',
  start: 'Back up now',
  last: 'Last backup: %{date}',
  never: 'No backup yet',
  prompt: 'Back up your vault',
  title: 'Back up your vault',
  make: 'Create backup',
  save: 'Save to a folder',
  share: 'Share the file',
  leave: 'A copy must leave this phone, or it’s lost with it. Keep one on a computer, a USB stick or a cloud drive.',
  shared:
    'Glovekeep can’t tell whether the shared file arrived, so check that it did. Only a copy saved to a folder is verified and counts as your last backup.',
  stayOpen: 'Keep Glovekeep open until this is done.',
  damagedImages: {
    one: '%{count} image was already damaged in the vault, so this backup lacks it. Everything else is complete.',
    other: '%{count} images were already damaged in the vault, so this backup lacks them. Everything else is complete.',
  },
  saved: {
    title: 'Backup saved',
    message: 'The copy in your folder was read back and opens with your passphrase.',
  },
  steps: {
    choose: 'Choose a passphrase',
    encrypt: 'Encrypt and check',
    keep: 'Put it somewhere safe',
    file: 'Find the file',
    unlock: 'Enter its passphrase',
    review: 'Check what it holds',
  },
  stage: {
    writing: 'Encrypting your vault…',
    checking: 'Checking the file…',
    saving: 'Saving and checking the copy…',
    opening: 'Opening the backup…',
    restoring: 'Restoring your vault…',
  },
  counts: {
    vehicles: {
      one: 'Vehicle',
      other: 'Vehicles',
    },
    documents: {
      one: 'Document',
      other: 'Documents',
    },
    services: {
      one: 'Service',
      other: 'Services',
    },
    readings: {
      one: 'Reading',
      other: 'Readings',
    },
    reports: {
      one: 'Report',
      other: 'Reports',
    },
    images: {
      one: 'Image',
      other: 'Images',
    },
  },
  passphrase: {
    label: 'Passphrase',
    again: 'Type it again',
    hint: 'At least %{count} characters. A few unrelated words work well.',
    suggest: 'Suggest a strong one',
    show: 'Show what I type',
    hide: 'Hide what I type',
    warningTitle: 'It can’t be recovered',
    warning: 'Without the passphrase nobody can open the backup, not even you. Write it down, away from this phone.',
    tooShort: 'Use at least %{count} characters.',
    outerSpace: 'Remove the space at the start or end. It’s easy to miss later.',
    unusable: "Choose another one, without invisible characters and not in the form x'…'.",
    different: 'The two don’t match.',
    missing: 'Enter the backup’s passphrase.',
    suggested: 'Write down %{passphrase} and type it again below.',
  },
  stop: {
    title: 'Stop this backup?',
    message: 'No copy has been saved yet.',
    confirm: 'Stop backup',
    cancel: 'Keep going',
  },
  nudge: {
    first: {
      title: 'Your vault is only on this phone',
      message: 'If the phone is lost, an encrypted backup brings everything back.',
    },
    again: {
      title: 'Time for a new backup',
      message: 'The last one is half a year old or more. What you added since is only on this phone.',
    },
  },
  restore: {
    title: 'Restore a backup',
    subtitle: 'From a .glovekeep file',
    findTitle: 'Bring your vault back',
    find: 'Choose the file whose name ends in .glovekeep. You’ll see what it holds before anything changes.',
    pick: 'Choose file',
    pickAgain: 'Choose another file',
    passphraseHint: 'The one you chose when you made this backup.',
    open: 'Open backup',
    confirm: 'Restore this backup',
    stopped: 'Restore stopped. Your vault is as it was.',
  },
  restored: {
    title: 'Your vault is back',
    message: 'Everything in the backup is on this phone, checked and encrypted with a new key.',
  },
  replace: {
    warning: 'Restoring replaces the vault on this phone. The two aren’t merged.',
    title: 'Replace this phone’s vault?',
    message: 'Whatever is in it and not in the backup will be removed for good.',
    confirm: 'Replace vault',
    prompt: 'Replace your vault with the backup',
  },
  unfinished: {
    locked: 'Glovekeep locked before it was done. Your vault is as it was.',
    backup: {
      title: 'The backup isn’t finished',
      closed: 'Glovekeep closed before a copy was saved and checked. Your vault is as it was. Please back up again.',
    },
    restore: {
      title: 'The restore isn’t finished',
      closed: 'Glovekeep closed before it was done. Your vault is as it was. Please restore again.',
    },
  },
  problems: {
    wrongPassphrase:
      'That passphrase doesn’t open this file. Check capitals and spaces. If it’s right, the file is damaged or isn’t a Glovekeep backup.',
    notABackup: 'That file isn’t a Glovekeep backup. Choose one whose name ends in .glovekeep.',
    damaged:
      'This backup is incomplete or damaged. Copy it to the phone again, or choose another. Your vault is as it was.',
    invalid:
      'This backup was changed outside Glovekeep, and some of its records can’t be used. Choose another. Your vault is as it was.',
    tooNew: 'This backup was made by a newer version of Glovekeep. Update the app, then restore it.',
    tooLarge:
      'This is more than a backup can hold. The limits are %{gigabytes} GB, %{count} records and %{megabytes} MB for one image.',
    notVerified: 'The new backup failed its check, so it was discarded. Your vault is as it was. Please try again.',
    notSaved: 'That folder didn’t take a complete copy, so none was kept there. Try again, or choose another folder.',
    noRoom: 'There isn’t enough room to save and check the copy. Free some space, or choose another folder.',
    badCopyLeft:
      'The copy in that folder failed its check and couldn’t be removed. Delete it there, and choose another folder.',
    dateNotNoted: 'The backup is safe, but Glovekeep couldn’t note its date. The phone’s storage may be full.',
  },
};
