import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Führerschein',
      number: 'Führerscheinnummer',
    },
    registration: {
      name: 'Zulassung',
      number: 'Nummer der Zulassung',
    },
    insurance: {
      name: 'Versicherung',
      number: 'Versicherungsnummer',
    },
    inspection: {
      name: 'Hauptuntersuchung',
      number: 'Nummer des Prüfberichts',
    },
    roadside: {
      name: 'Pannenhilfe',
      number: 'Mitgliedsnummer',
    },
    other: {
      name: 'Anderes Dokument',
      number: 'Nummer',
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
};
