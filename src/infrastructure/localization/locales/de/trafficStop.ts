import type { Strings } from '../../keys';

export const trafficStop: Strings['trafficStop'] = {
  title: 'Kontrolle',
  resume: 'Papiere vorzeigen',
  choose: 'Welches Fahrzeug fährst du?',
  exit: 'Beenden',
  exitPrompt: 'Bestätige, dass du es bist, um die Kontrolle zu beenden',
  banner: 'Dies ist eine digitale Kopie. Das Original kann verlangt werden.',
  documents: 'Dokumente',
  empty: {
    title: 'Keine Dokumente hinzugefügt',
    message: 'Zeige vorerst die Originale. Später hinzugefügte Papiere erscheinen hier.',
  },
  blank: 'Für dieses Dokument sind keine Angaben oder Bilder gespeichert.',
  validFrom: 'Gültig ab',
  validThrough: 'Gültig bis',
  issued: 'Ausgestellt',
  zoom: 'Vergrößern: %{name}',
  tapToZoom: 'Tippen zum Zoomen',
  openPdf: 'PDF öffnen',
  openNumberedPdf: 'PDF %{number} öffnen',
  pinning: {
    title: 'Bevor du dein Telefon aus der Hand gibst',
    guidedAccess:
      'Glovekeep kann niemanden daran hindern, die App zu verlassen. Aktiviere „Geführter Zugriff“ in den Bedienungshilfen und drücke bei einer Kontrolle dreimal die Seiten- oder Home-Taste.',
    appPinning:
      'Glovekeep kann niemanden daran hindern, die App zu verlassen. Aktiviere die Bildschirmfixierung in den Sicherheitseinstellungen. Öffne bei einer Kontrolle die letzten Apps, tippe auf das Glovekeep-Symbol und wähle „Fixieren“.',
    dismiss: 'Verstanden',
  },
};
