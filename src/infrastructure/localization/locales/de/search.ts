import type { Strings } from '../../keys';

export const search: Strings['search'] = {
  title: 'Suchen',
  placeholder: 'Name, Nummer oder Ort',
  clear: 'Leeren',
  report: 'Unfallbericht',
  start: {
    title: 'Finde alles in deinem Tresor',
    message: 'Fahrzeuge, Dokumente, Wartungen und Unfallberichte.',
  },
  none: {
    title: 'Nichts gefunden',
    message: 'Prüfe die Schreibweise oder nimm weniger Wörter.',
  },
  groups: {
    vehicles: 'Fahrzeuge',
    documents: 'Dokumente',
    services: 'Wartungen',
    reports: 'Unfallberichte',
  },
  more: {
    vehicles: 'Weitere Fahrzeuge',
    documents: 'Weitere Dokumente',
    services: 'Weitere Wartungen',
    reports: 'Weitere Berichte',
  },
};
