import type { Strings } from '../../keys';

export const help: Strings['help'] = {
  title: 'Hilfe',
  crash: {
    title: 'Nach einem Unfall',
    safety: 'Halte an, schalte den Warnblinker ein und bring dich in der Nähe in Sicherheit.',
    injuries: 'Ist jemand verletzt oder in Gefahr, wähle zuerst den Notruf.',
    exchange: 'Tauscht Namen, Kennzeichen und Versicherung aus. Die Schuldfrage musst du nicht klären.',
    record: 'Beginne im Tab „Unfälle“ einen Bericht. Er führt dich durch Fotos und Zeugen und speichert laufend.',
    insurer: 'Informiere bald deine Versicherung und prüfe, ob du den Unfall der Polizei melden musst.',
  },
  stop: {
    title: 'Bei einer Kontrolle',
    mode: '„Kontrolle“ zeigt nur deinen Führerschein und die Papiere eines Fahrzeugs. Zurück in den Tresor geht es nur mit deiner Displaysperre.',
  },
  originals: {
    title: 'Nimm die Originale mit',
    disclaimer:
      'Digitale Kopien sind eine praktische Reserve und werden von Behörden nicht immer anerkannt. Führe die Originale mit und beachte die örtlichen Vorschriften. Verfügbar sind nur Dokumente, die du hinzugefügt hast.',
  },
  privacy: {
    title: 'Was auf deinem Telefon bleibt',
    encrypted:
      'Deine Einträge und Fotos liegen verschlüsselt auf diesem Telefon und öffnen sich mit deiner Displaysperre. Erinnerungen zeigen nie Namen, Kennzeichen oder Dokumentnummern.',
    leaves: 'Nichts verlässt das Telefon, solange du es nicht teilst, und du bestimmst, wohin es geht.',
    backup:
      'Die Sicherung deines Telefons lässt den Tresor aus. Erstelle in den Einstellungen eine Sicherung, falls du das Telefon verlierst oder wechselst.',
  },
  about: {
    title: 'Über Glovekeep',
    version: 'Version %{version}',
    promiseTitle: 'Nur für dich',
    promise: 'Kein Konto, kein Abo, keine Werbung und keine Uploads. Alles funktioniert offline.',
    reportsTitle: 'Berichte sind private Zusammenfassungen',
    reports: 'Wenn du einen Unfallbericht teilst, ist das weder eine Schadenmeldung noch ein amtlicher Polizeibericht.',
  },
};
