import type { Strings } from '../../keys';

export const images: Strings['images'] = {
  damaged: 'Dieses Bild ist beschädigt und kann nicht angezeigt werden.',
  counted: '%{label} · %{number} von %{max}',
  numbered: 'Bild %{number}',
  ofOwner: '%{owner}: %{image}',
  side: {
    front: 'Vorderseite',
    back: 'Rückseite',
  },
  add: {
    image: 'Bild hinzufügen',
    front: 'Vorderseite hinzufügen',
    back: 'Rückseite hinzufügen',
  },
  named: {
    view: 'Ansehen: %{name}',
    tidy: 'Drehen und zuschneiden: %{name}',
    options: 'Ersetzen oder entfernen: %{name}',
  },
  replace: 'Ersetzen',
  source: {
    camera: 'Kamera',
    cameraHint: 'Fürs Foto flach hinlegen, bei gutem Licht.',
    gallery: 'Galerie',
    pdf: 'PDF-Datei',
    pdfHint: 'Bis zu %{megabytes} MB',
  },
  storing: 'Wird verschlüsselt…',
  storingSeveral: 'Bild %{number} von %{total} wird verschlüsselt…',
  noRoom: {
    one: 'Für %{count} Bild war kein Platz, es wurde ausgelassen.',
    other: 'Für %{count} Bilder war kein Platz, sie wurden ausgelassen.',
  },
  previous: 'Vorheriges Bild',
  following: 'Nächstes Bild',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  turn: 'Drehen',
  look: {
    left: 'Nach links',
    right: 'Nach rechts',
    up: 'Nach oben',
    down: 'Nach unten',
  },
  tidy: {
    title: 'Drehen und zuschneiden',
    picture: 'Das Bild zum Zuschneiden',
    edge: 'Kante zum Verschieben',
    edges: {
      top: 'Oben',
      bottom: 'Unten',
      left: 'Links',
      right: 'Rechts',
    },
    trim: 'Kürzen',
    extend: 'Erweitern',
    reset: 'Zurücksetzen',
  },
  pdf: {
    numbered: 'PDF %{number}',
    check: 'PDF prüfen',
    question: 'Ist das das richtige Dokument, und ist es lesbar?',
    use: 'Dieses PDF verwenden',
    chooseAnother: 'Andere Datei wählen',
    tooLarge:
      'Dieses PDF ist zu groß. Die Grenze liegt bei %{megabytes} MB. Füge stattdessen einen Screenshot der Karte hinzu.',
    notAPdf: 'Diese Datei ist kein PDF. Wähle ein PDF oder füge ein Bild hinzu.',
    unreadable:
      'Dieses PDF ist beschädigt oder mit einem Passwort geschützt. Nimm eine Kopie ohne Passwort oder einen Screenshot.',
    damaged: 'Dieses PDF ist beschädigt und kann nicht angezeigt werden.',
    needsRoom:
      'Der Speicher ist voll, und zum Öffnen eines PDFs ist etwas Platz nötig. Gib Speicher frei und versuche es erneut.',
  },
};
