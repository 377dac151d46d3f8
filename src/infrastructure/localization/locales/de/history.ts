import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Servicehistorie als PDF',
  about: 'Für Käufer, mit Belegen',
  title: 'Servicehistorie',
  preview: 'PDF-Vorschau',
  services: {
    one: '%{count} Eintrag',
    other: '%{count} Einträge',
  },
  include: 'Ins PDF aufnehmen',
  parts: {
    receipts: {
      title: 'Belege',
      about: 'Sie können Preise, deinen Namen oder deine Adresse zeigen',
    },
    costs: {
      title: 'Kosten',
      about: 'Was du bezahlt hast, mit Summe',
    },
    notes: {
      title: 'Notizen',
      about: 'Was du zu jedem Service notiert hast',
    },
  },
  noPapers: 'Ein Nachweis für Käufer. Führerschein, Zulassung und Versicherung stehen nie darin.',
  leftOut: {
    services: {
      one: '%{count} älterer Eintrag fehlt, damit die Datei klein bleibt.',
      other: '%{count} ältere Einträge fehlen, damit die Datei klein bleibt.',
    },
    receipts: {
      one: '%{count} älterer Beleg fehlt, damit die Datei klein bleibt.',
      other: '%{count} ältere Belege fehlen, damit die Datei klein bleibt.',
    },
    damaged: {
      one: '%{count} Beleg ist beschädigt und kann nicht gezeigt werden.',
      other: '%{count} Belege sind beschädigt und können nicht gezeigt werden.',
    },
  },
  pdf: {
    plate: 'Kennzeichen',
    vin: 'FIN',
    count: 'Serviceeinträge',
    services: 'Durchgeführte Arbeiten',
    work: 'Arbeit',
    total: 'Summe: %{amount}',
    receiptNumbers: {
      one: 'Beleg %{numbers}',
      other: 'Belege %{numbers}',
    },
    source: 'Eigene Aufzeichnungen des Halters, Stand %{date}. Keine Werkstatt oder Behörde hat sie geprüft.',
  },
};
