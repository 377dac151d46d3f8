import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'Das hat nicht geklappt. Nichts ist verloren. Bitte versuche es erneut.',
  storageFull:
    'Der Speicher ist voll, deshalb wurde das nicht gespeichert. Bisher Gespeichertes ist sicher. Schaffe Platz und versuche es erneut.',
  storageFailed:
    'Das Telefon konnte nicht auf seinen Speicher zugreifen. Vielleicht ist er voll. Bisher Gespeichertes ist sicher. Bitte versuche es erneut.',
  locked: 'Glovekeep wurde vorher gesperrt. Nichts wurde geändert. Bitte versuche es erneut.',
  notFound: 'Das ist nicht mehr in deinem Tresor.',
  notAnImage: 'Diese Datei ist kein Bild, das Glovekeep lesen kann. Wähle ein Foto, etwa ein JPEG oder PNG.',
  imageTooLarge: 'Dieses Bild ist zu groß. Möglich sind bis zu %{megabytes} MB und %{megapixels} Megapixel.',
  cameraDenied:
    'Glovekeep darf die Kamera nicht verwenden. Wähle ein Bild aus der Galerie oder erlaube die Kamera in den Telefoneinstellungen.',
  cameraFailed: 'Die Kamera hat nicht funktioniert. Versuche es erneut oder wähle ein Bild aus der Galerie.',
};
