export const lock = {
  appName: 'Glovekeep',
  tagline: 'Your vehicle papers, encrypted on this phone.',
  unlock: 'Unlock',
  prompt: 'Open your vault',
  refused: 'The vault is still locked. Try again when you’re ready.',
  noScreenLock:
    'Set up a screen lock to use Glovekeep. A PIN, pattern or password is enough. Anything you stored is still here.',
  noPasscode:
    'Set up a screen lock to use Glovekeep: in Settings, choose Face ID & Passcode (or Touch ID & Passcode), then Turn Passcode On. Anything you stored is still here.',
  continue: 'Continue',
  emergency: {
    call: 'Emergency call · %{number}',
    noDialler: 'This device can’t open the dialer. Call %{number} from any phone.',
  },
  fresh: {
    action: 'Start fresh',
    title: 'Erase this vault?',
    message: 'Its records and images will be removed from this phone for good, and you’ll start with an empty vault.',
    confirm: 'Erase vault',
  },
  trouble: {
    noCipher: {
      title: 'This build can’t encrypt',
      message:
        'Glovekeep stores nothing without encryption, which this build lacks. Install the full app instead of running it in Expo Go.',
    },
    keyMissing: {
      title: 'The vault’s key is gone',
      message:
        'This phone no longer has the key, so the vault can’t be opened. Its files are untouched. You can restore a backup or start fresh.',
    },
    keyUnreadable: {
      title: 'The key couldn’t be read',
      message: 'The phone’s secure storage didn’t answer. Your vault is untouched. Try again, or restart the phone.',
    },
    wrongKey: {
      title: 'The key doesn’t fit this vault',
      message:
        'The vault was made with another key, or it is damaged. Its files are untouched. You can restore a backup or start fresh.',
    },
    recordsMissing: {
      title: 'The vault’s records are missing',
      message:
        'Only its images are left on this phone, and they are untouched. You can restore a backup or start fresh.',
    },
    tooNew: {
      title: 'Update Glovekeep',
      message: 'This vault was saved by a newer version of the app. It is untouched and will open after you update.',
    },
    storageFull: {
      title: 'The phone’s storage is full',
      message: 'Glovekeep needs a little room to set up the vault. Nothing was lost. Free some space and try again.',
    },
    unreadable: {
      title: 'The vault couldn’t be opened',
      message: 'The phone couldn’t read its storage. Nothing was changed. Try again, or restart the phone first.',
    },
  },
};
