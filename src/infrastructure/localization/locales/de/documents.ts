import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Führerschein',
      number: 'Führerscheinnummer',
      hint: 'Vorder- und Rückseite',
    },
    registration: {
      name: 'Zulassung',
      number: 'Nummer der Zulassung',
      hint: 'Fotos oder ein PDF',
    },
    insurance: {
      name: 'Versicherung',
      number: 'Versicherungsnummer',
      hint: 'Deine Karte oder ihr PDF',
    },
    inspection: {
      name: 'Hauptuntersuchung',
      number: 'Nummer des Prüfberichts',
      hint: 'HU oder Abgasuntersuchung',
    },
    roadside: {
      name: 'Pannenhilfe',
      number: 'Mitgliedsnummer',
      hint: 'Mitgliedschaft und Rufnummer',
    },
    other: {
      name: 'Anderes Dokument',
      number: 'Nummer',
      hint: 'Parkausweis, Garantie und mehr',
    },
  },
  issuer: {
    general: 'Ausgestellt von',
    insurance: 'Versicherer',
    roadside: 'Anbieter',
  },
  phone: {
    insurance: 'Schadenhotline',
    roadside: 'Pannenhotline',
  },
  status: {
    valid: 'Gültig',
    expiring: 'Läuft ab',
    expired: 'Abgelaufen',
    missing: 'Fehlt',
  },
  title: 'Dokumente',
  add: 'Dokument hinzufügen',
  whichKind: 'Welches Dokument?',
  alreadyAdded: 'Schon da. Bearbeiten oder erneuern',
  everyVehicle: 'Gilt für alle Fahrzeuge',
  setup: {
    title: {
      one: 'Noch %{count} Dokument',
      other: 'Noch %{count} Dokumente',
    },
    license: 'Führerschein hinzufügen',
    registration: 'Zulassung hinzufügen',
    insurance: 'Versicherung hinzufügen',
  },
  validity: {
    starts: 'Gilt ab %{date}',
    noExpiry: 'Kein Ablaufdatum',
    ended: 'Galt bis %{date}',
    until: 'Bis %{date}',
    today: 'Läuft heute ab',
    daysLeft: {
      one: 'Noch %{count} Tag',
      other: 'Noch %{count} Tage',
    },
  },
  expiry: {
    past: '%{document} ist abgelaufen',
    later: '%{document} läuft als Nächstes ab',
    today: '%{document} läuft heute ab',
    inDays: {
      one: '%{document} läuft morgen ab',
      other: '%{document} läuft in %{count} Tagen ab',
    },
  },
  gap: {
    title: {
      one: '%{document}: %{count} Tag Lücke',
      other: '%{document}: %{count} Tage Lücke',
    },
    message: {
      one: 'Am %{from} gilt weder das alte noch das neue Dokument.',
      other: 'Vom %{from} bis %{to} gilt weder das alte noch das neue Dokument.',
    },
  },
  renew: {
    action: 'Erneuern',
    title: '%{document} erneuern',
    renewed: 'Erneuert',
    view: 'Neues ansehen',
    upcoming: 'Gilt demnächst',
    past: {
      one: '%{count} früheres Dokument',
      other: '%{count} frühere Dokumente',
    },
    intro: 'Neue Bilder und Daten eintragen',
  },
  form: {
    loadingTitle: 'Dokument',
    resume: 'Das Dokument, das du bearbeitet hast',
    type: 'Art: %{type}',
    title: 'Titel',
    titleExample: 'Zum Beispiel „Parkausweis“',
    titleRequired: 'Gib diesem Dokument einen Titel.',
    issued: 'Ausgestellt',
    expires: 'Gültig bis',
    starts: 'Gültig ab',
    startsHint: 'An diesem Tag löst es das alte Dokument ab.',
    licenseNeeds: 'Gib die Nummer ein oder füge ein Bild der Vorderseite hinzu.',
    blank: 'Füge zuerst eine Nummer, ein Datum oder ein Bild hinzu.',
    expiresBeforeIssue: 'Es kann nicht vor der Ausstellung ablaufen.',
    expiresBeforeStart: 'Es kann nicht vor seinem Beginn ablaufen.',
    startsTooEarly: 'Das neue Dokument kann nicht vor dem alten beginnen.',
    showAtStop: 'Bei einer Kontrolle zeigen',
    showAtStopHint: 'Nach den drei Hauptdokumenten',
    images: 'Bilder',
    renewalNeedsExpiry: 'Wähle das neue Ablaufdatum.',
  },
  remove: {
    action: 'Dokument löschen',
    title: 'Dieses Dokument löschen?',
    message: 'Seine Bilder und Erinnerungen werden mit gelöscht. Das lässt sich nicht rückgängig machen.',
    licenseMessage:
      'Dieser Führerschein wird für alle Fahrzeuge gelöscht, samt Bildern und Erinnerungen. Das lässt sich nicht rückgängig machen.',
  },
};
