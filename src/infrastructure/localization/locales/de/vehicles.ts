import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: 'Welches Fahrzeug?',
  archive: {
    archived: 'Archiviert',
    action: 'Fahrzeug archivieren',
    hint: 'Verlauf bleibt, Erinnerungen enden',
    title: '%{vehicle} archivieren?',
    message:
      'Dokumente und Verlauf bleiben erhalten. Es gibt keine Erinnerungen mehr, und bei einer Kontrolle wird es nicht gezeigt. Du kannst es jederzeit zurückholen.',
    confirm: 'Archivieren',
    done: '%{vehicle} ist archiviert.',
    notice: 'Für dieses Fahrzeug gibt es keine Erinnerungen, und bei einer Kontrolle wird es nicht gezeigt.',
    bringBack: 'Zurückholen',
    count: {
      one: '%{count} archiviertes Fahrzeug',
      other: '%{count} archivierte Fahrzeuge',
    },
  },
  vehicle: 'Fahrzeug',
  yours: 'Deine Fahrzeuge',
  add: 'Fahrzeug hinzufügen',
  edit: 'Fahrzeug bearbeiten',
  vinEnding: 'FIN endet auf %{digits}',
  selling: 'Beim Verkauf',
  empty: {
    title: 'Deine Papiere, immer dabei',
    allArchived: 'Kein Fahrzeug in Gebrauch',
    message: 'Bewahre Führerschein, Zulassung und Versicherung hier auf, verschlüsselt auf diesem Telefon.',
    action: 'Erstes Fahrzeug hinzufügen',
  },
  form: {
    newTitle: 'Neues Fahrzeug',
    resume: 'Das Fahrzeug, das du bearbeitet hast',
    plate: 'Kennzeichen',
    plateRequired: 'Gib das Kennzeichen ein.',
    nickname: 'Spitzname',
    nicknameExample: 'Zum Beispiel „Familienauto“',
    make: 'Marke',
    model: 'Modell',
    year: 'Baujahr',
    yearRange: 'Gib ein Jahr von %{first} bis %{last} ein.',
    unit: 'Einheit des Tachos',
    mi: 'Meilen',
    km: 'Kilometer',
  },
  unitChange: {
    title: 'Erfasste Strecken umrechnen?',
    message: 'Das gilt für alle Tachostände, Wartungen und Wartungspläne dieses Fahrzeugs.',
    convert: 'Umrechnen',
    relabel: 'Nur die Einheit ändern',
    becomes: 'Aus %{before} werden %{after}',
  },
  remove: {
    action: 'Fahrzeug löschen',
    title: '%{vehicle} löschen?',
    message:
      'Seine Dokumente, Bilder, Wartungen und Erinnerungen werden endgültig gelöscht. Dein Führerschein und deine Unfallberichte bleiben.',
  },
  historyPdf: {
    title: 'Wartungsverlauf als PDF',
    hint: 'Ein Nachweis für Käufer',
  },
};
