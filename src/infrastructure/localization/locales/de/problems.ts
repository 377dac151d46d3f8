import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'Das hat nicht geklappt. Nichts ist verloren. Bitte versuche es erneut.',
  storageFull:
    'Der Speicher ist voll, deshalb wurde das nicht gespeichert. Bisher Gespeichertes ist sicher. Schaffe Platz und versuche es erneut.',
  storageFailed:
    'Das Telefon konnte nicht auf seinen Speicher zugreifen. Vielleicht ist er voll. Bisher Gespeichertes ist sicher. Bitte versuche es erneut.',
  locked: 'Glovekeep wurde vorher gesperrt. Nichts wurde geändert. Bitte versuche es erneut.',
  notFound: 'Das ist nicht mehr in deinem Tresor.',
};
