import type { Strings } from '../../keys';

export const lock: Strings['lock'] = {
  appName: 'Glovekeep',
  tagline: 'Deine Fahrzeugpapiere, verschlüsselt auf diesem Telefon.',
  unlock: 'Entsperren',
  prompt: 'Tresor öffnen',
  refused: 'Der Tresor ist noch gesperrt. Versuche es erneut, wenn du so weit bist.',
  noScreenLock:
    'Richte eine Displaysperre ein, um Glovekeep zu nutzen. PIN, Muster oder Passwort genügen. Alles Gespeicherte ist noch da.',
  noPasscode:
    'Richte einen Code ein, um Glovekeep zu nutzen: Wähle in den Einstellungen „Face ID & Code“ (oder „Touch ID & Code“) und dann „Code aktivieren“. Alles Gespeicherte ist noch da.',
  continue: 'Fortsetzen',
  emergency: {
    call: 'Notruf · %{number}',
    noDialler: 'Dieses Gerät kann keinen Anruf starten. Wähle %{number} auf einem beliebigen Telefon.',
  },
  fresh: {
    action: 'Neu anfangen',
    title: 'Diesen Tresor löschen?',
    message:
      'Seine Einträge und Bilder werden endgültig von diesem Telefon entfernt, und du beginnst mit einem leeren Tresor.',
    confirm: 'Tresor löschen',
  },
  trouble: {
    noCipher: {
      title: 'Diese Version kann nicht verschlüsseln',
      message:
        'Ohne Verschlüsselung speichert Glovekeep nichts. Installiere die vollständige App, statt sie in Expo Go auszuführen.',
    },
    keyMissing: {
      title: 'Der Tresorschlüssel fehlt',
      message:
        'Dieses Telefon hat den Schlüssel nicht mehr, daher lässt sich der Tresor nicht öffnen. Seine Dateien sind unverändert. Du kannst eine Sicherung wiederherstellen oder neu anfangen.',
    },
    keyUnreadable: {
      title: 'Der Schlüssel ist nicht lesbar',
      message:
        'Der sichere Speicher des Telefons antwortet nicht. Dein Tresor ist unverändert. Versuche es erneut oder starte das Telefon neu.',
    },
    wrongKey: {
      title: 'Der Schlüssel passt nicht',
      message:
        'Der Tresor wurde mit einem anderen Schlüssel angelegt oder ist beschädigt. Seine Dateien sind unverändert. Du kannst eine Sicherung wiederherstellen oder neu anfangen.',
    },
    recordsMissing: {
      title: 'Die Einträge des Tresors fehlen',
      message:
        'Auf diesem Telefon sind nur noch seine Bilder, und sie sind unverändert. Du kannst eine Sicherung wiederherstellen oder neu anfangen.',
    },
    tooNew: {
      title: 'Glovekeep aktualisieren',
      message:
        'Dieser Tresor stammt von einer neueren Version der App. Er ist unverändert und öffnet sich nach dem Update.',
    },
    storageFull: {
      title: 'Der Speicher ist voll',
      message:
        'Glovekeep braucht etwas Platz, um den Tresor einzurichten. Nichts ist verloren. Schaffe Platz und versuche es erneut.',
    },
    unreadable: {
      title: 'Der Tresor ließ sich nicht öffnen',
      message:
        'Das Telefon konnte seinen Speicher nicht lesen. Nichts wurde geändert. Versuche es erneut oder starte zuerst das Telefon neu.',
    },
  },
};
