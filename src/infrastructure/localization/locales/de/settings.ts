import type { Strings } from '../../keys';

export const settings: Strings['settings'] = {
  groups: {
    general: 'Allgemein',
    support: 'Infos',
  },
  lead: {
    title: 'Standard-Erinnerung',
    explanation: 'Für Dokumente, die du ab jetzt hinzufügst. Die anderen behalten ihre Erinnerung.',
    option: '%{count} Tage vorher',
  },
  unit: {
    title: 'Längeneinheit',
    explanation: 'Für Fahrzeuge, die du ab jetzt hinzufügst. Die anderen behalten ihre Einheit.',
  },
  theme: {
    title: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: {
    title: 'Sprache',
    system: 'System',
  },
  me: {
    title: 'Meine Angaben',
    purpose: 'Optional. Spart Tippen nach einem Unfall.',
    explanation:
      'Jeder neue Unfallbericht beginnt mit diesen Angaben, damit du sie vor Ort nicht tippen musst. Alle sind optional.',
    name: 'Name',
    phone: 'Telefon',
    email: 'E-Mail',
    emailInvalid: 'Verwende die Form name@example.com oder lass das Feld leer.',
    address: 'Adresse',
    addressHint: 'Steht nur dann im PDF eines Berichts, wenn du es einschaltest.',
  },
  erase: {
    title: 'Alle Daten löschen',
    warningTitle: 'Das lässt sich nicht rückgängig machen',
    warning:
      'Glovekeep hat nirgendwo sonst eine Kopie. Erstelle zuerst eine Sicherung, falls du noch etwas davon brauchst.',
    word: 'LÖSCHEN',
    instruction: 'Gib zur Bestätigung %{word} ein',
    goes: {
      title: 'Das wird gelöscht',
      papers: 'Fahrzeuge und Dokumente',
      history: 'Kilometerstände und Wartungen',
      reports: 'Unfallberichte und Fotos',
      rest: 'Erinnerungen, Einstellungen und der Schlüssel',
    },
    stays: 'Sicherungen und PDFs, die du woanders gespeichert oder verschickt hast, bleiben dort.',
    confirm: 'Alles löschen',
    prompt: 'Bestätige, dass du es bist, um alle Daten zu löschen',
  },
};
