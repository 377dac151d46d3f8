import type { Strings } from '../../keys';

export const backup: Strings['backup'] = {
  group: 'Sicherung',
  start: 'Jetzt sichern',
  last: 'Letzte Sicherung: %{date}',
  never: 'Noch keine Sicherung',
  prompt: 'Tresor sichern',
  title: 'Tresor sichern',
  make: 'Sicherung erstellen',
  save: 'In Ordner speichern',
  share: 'Datei teilen',
  leave:
    'Eine Kopie muss dieses Telefon verlassen, sonst geht sie mit ihm verloren. Leg sie auf einen Computer, einen USB-Stick oder in eine Cloud.',
  shared:
    'Glovekeep sieht nicht, ob die geteilte Datei angekommen ist. Prüfe das bitte. Nur eine Kopie in einem Ordner wird geprüft und zählt als letzte Sicherung.',
  stayOpen: 'Lass Glovekeep geöffnet, bis alles fertig ist.',
  damagedImages: {
    one: '%{count} Bild war schon im Tresor beschädigt und fehlt in dieser Sicherung. Alles andere ist vollständig.',
    other:
      '%{count} Bilder waren schon im Tresor beschädigt und fehlen in dieser Sicherung. Alles andere ist vollständig.',
  },
  saved: {
    title: 'Sicherung gespeichert',
    message: 'Die Kopie in deinem Ordner wurde geprüft und öffnet sich mit deiner Passphrase.',
  },
  steps: {
    choose: 'Passphrase wählen',
    encrypt: 'Verschlüsseln und prüfen',
    keep: 'Sicher ablegen',
    file: 'Datei finden',
    unlock: 'Passphrase eingeben',
    review: 'Inhalt prüfen',
  },
  stage: {
    writing: 'Tresor wird verschlüsselt …',
    checking: 'Datei wird geprüft …',
    saving: 'Kopie wird gespeichert und geprüft …',
    opening: 'Sicherung wird geöffnet …',
    restoring: 'Tresor wird aufgebaut …',
  },
  counts: {
    vehicles: {
      one: 'Fahrzeug',
      other: 'Fahrzeuge',
    },
    documents: {
      one: 'Dokument',
      other: 'Dokumente',
    },
    services: {
      one: 'Wartung',
      other: 'Wartungen',
    },
    readings: {
      one: 'Ablesung',
      other: 'Ablesungen',
    },
    reports: {
      one: 'Bericht',
      other: 'Berichte',
    },
    images: {
      one: 'Bild',
      other: 'Bilder',
    },
  },
  passphrase: {
    label: 'Passphrase',
    again: 'Noch einmal eingeben',
    hint: 'Mindestens %{count} Zeichen. Gut sind ein paar zufällige Wörter.',
    suggest: 'Passphrase vorschlagen',
    show: 'Eingabe anzeigen',
    hide: 'Eingabe verbergen',
    warningTitle: 'Vergessen heißt verloren',
    warning:
      'Ohne die Passphrase kann niemand die Sicherung öffnen, auch du nicht. Schreib sie auf, nicht auf diesem Telefon.',
    tooShort: 'Verwende mindestens %{count} Zeichen.',
    outerSpace: 'Entferne das Leerzeichen am Anfang oder Ende. Man übersieht es später leicht.',
    unusable: "Wähle eine andere, ohne unsichtbare Zeichen und nicht in der Form x'…'.",
    different: 'Die beiden stimmen nicht überein.',
    missing: 'Gib die Passphrase der Sicherung ein.',
    suggested: 'Schreib %{passphrase} auf und gib es unten noch einmal ein.',
  },
  stop: {
    title: 'Sicherung abbrechen?',
    message: 'Es wurde noch keine Kopie gespeichert.',
    confirm: 'Sicherung abbrechen',
    cancel: 'Weitermachen',
  },
  nudge: {
    first: {
      title: 'Dein Tresor ist nur auf diesem Telefon',
      message: 'Geht das Telefon verloren, bringt eine verschlüsselte Sicherung alles zurück.',
    },
    again: {
      title: 'Zeit für eine neue Sicherung',
      message: 'Die letzte ist mindestens ein halbes Jahr alt. Was seitdem dazukam, ist nur auf diesem Telefon.',
    },
  },
  restore: {
    title: 'Sicherung wiederherstellen',
    subtitle: 'Aus einer .glovekeep-Datei',
    findTitle: 'Hol deinen Tresor zurück',
    find: 'Wähle die Datei, deren Name auf .glovekeep endet. Du siehst ihren Inhalt, bevor sich etwas ändert.',
    pick: 'Datei wählen',
    pickAgain: 'Andere Datei wählen',
    passphraseHint: 'Du hast sie beim Erstellen der Sicherung gewählt.',
    open: 'Sicherung öffnen',
    confirm: 'Jetzt wiederherstellen',
    stopped: 'Abgebrochen. Dein Tresor ist unverändert.',
  },
  restored: {
    title: 'Dein Tresor ist zurück',
    message: 'Alles aus der Sicherung ist auf diesem Telefon, geprüft und mit einem neuen Schlüssel verschlüsselt.',
  },
  replace: {
    warning: 'Die Sicherung ersetzt den Tresor auf diesem Telefon. Beide werden nicht vereint.',
    title: 'Tresor auf diesem Telefon ersetzen?',
    message: 'Was darin ist und in der Sicherung fehlt, wird endgültig entfernt.',
    confirm: 'Tresor ersetzen',
    prompt: 'Tresor durch die Sicherung ersetzen',
  },
  unfinished: {
    locked: 'Glovekeep wurde vorher gesperrt. Dein Tresor ist unverändert.',
    backup: {
      title: 'Die Sicherung ist nicht fertig',
      closed:
        'Glovekeep wurde beendet, bevor eine Kopie gespeichert und geprüft war. Dein Tresor ist unverändert. Bitte sichere noch einmal.',
    },
    restore: {
      title: 'Die Wiederherstellung ist nicht fertig',
      closed:
        'Glovekeep wurde vorher beendet. Dein Tresor ist unverändert. Bitte stell die Sicherung noch einmal wieder her.',
    },
  },
  problems: {
    wrongPassphrase:
      'Diese Passphrase öffnet die Datei nicht. Achte auf Großbuchstaben und Leerzeichen. Stimmt sie, ist die Datei beschädigt oder keine Sicherung von Glovekeep.',
    notABackup: 'Diese Datei ist keine Sicherung von Glovekeep. Wähle eine, deren Name auf .glovekeep endet.',
    damaged:
      'Diese Sicherung ist unvollständig oder beschädigt. Kopiere sie erneut aufs Telefon oder wähle eine andere. Dein Tresor ist unverändert.',
    invalid:
      'Diese Sicherung wurde außerhalb von Glovekeep verändert, und manche Einträge sind unbrauchbar. Wähle eine andere. Dein Tresor ist unverändert.',
    tooNew:
      'Diese Sicherung stammt von einer neueren Version von Glovekeep. Aktualisiere die App und stell sie dann wieder her.',
    tooLarge:
      'Das ist mehr, als eine Sicherung fasst. Die Grenzen sind %{gigabytes} GB, %{count} Einträge und %{megabytes} MB pro Bild.',
    notVerified:
      'Die neue Sicherung hat die Prüfung nicht bestanden und wurde verworfen. Dein Tresor ist unverändert. Bitte versuch es noch einmal.',
    notSaved:
      'In diesem Ordner kam keine vollständige Kopie an, daher bleibt dort keine. Versuch es noch einmal oder wähle einen anderen Ordner.',
    noRoom:
      'Der Platz reicht nicht, um die Kopie zu speichern und zu prüfen. Gib Speicher frei oder wähle einen anderen Ordner.',
    badCopyLeft:
      'Die Kopie in diesem Ordner ist fehlerhaft und ließ sich nicht entfernen. Lösche sie dort und wähle einen anderen Ordner.',
    dateNotNoted:
      'Die Sicherung ist gespeichert, aber Glovekeep konnte ihr Datum nicht vermerken. Vielleicht ist der Speicher voll.',
  },
};
