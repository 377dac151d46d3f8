import type { Strings } from '../../keys';

export const scanning: Strings['scanning'] = {
  check: 'Angaben prüfen',
  use: 'Angaben übernehmen',
  again: 'Erneut scannen',
  absent: 'Nicht gefunden',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  typeInstead: 'Stattdessen eintippen',
  camera: {
    denied: {
      title: 'Die Kamera ist gesperrt',
      message: 'Erlaube Glovekeep zum Scannen die Kamera in den Einstellungen deines Telefons.',
    },
    failed: {
      title: 'Die Kamera startet nicht',
      message: 'Vielleicht nutzt sie gerade eine andere App. Deine Eingaben sind noch da.',
    },
  },
  license: {
    title: 'Barcode scannen',
    aim: 'Halte den breiten Barcode auf der Rückseite eines US- oder kanadischen Führerscheins in den Rahmen.',
    otherCode: 'Das ist nicht der Barcode eines US- oder kanadischen Führerscheins.',
    privacy: 'Nur diese Angaben werden übernommen. Der Rest des Barcodes wird nicht gespeichert.',
    name: 'Name',
    number: 'Führerscheinnummer',
    issuer: 'Ausgestellt von',
    issuedOn: 'Ausgestellt',
    expiresOn: 'Gültig bis',
  },
  vin: {
    label: 'FIN',
    title: 'Türaufkleber scannen',
    aim: 'Öffne die Fahrertür und halte den Barcode des Aufklebers in den Rahmen.',
    otherCode: 'Dieser Barcode enthält keine FIN. Versuche den neben den 17 Zeichen.',
    where: 'Steht auf dem Aufkleber an der Fahrertür und in der Zulassung.',
    shape: 'Eine FIN hat 17 Buchstaben und Ziffern, ohne I, O und Q.',
    checkDigit:
      'Die Prüfziffer passt nicht, achte also auf Tippfehler. Bei europäischen Fahrzeugen ist das normal, und du kannst trotzdem speichern.',
    make: 'Marke',
    year: 'Baujahr',
    suggestion: 'Diese Nummer deutet auf: %{vehicle}',
    fillIn: 'Übernehmen',
  },
};
