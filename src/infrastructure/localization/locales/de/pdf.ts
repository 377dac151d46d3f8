import type { Strings } from '../../keys';

export const pdf: Strings['pdf'] = {
  title: 'PDF-Vorschau',
  status: {
    printing: 'PDF wird erstellt …',
    ready: 'Das PDF ist fertig',
    failed: 'Das PDF konnte nicht erstellt werden',
  },
  printFailed: 'Alle deine Eingaben sind sicher. Bitte versuche es noch einmal.',
  tookTooLong: 'Es hat zu lange gedauert. Alle deine Eingaben sind sicher. Bitte versuche es noch einmal.',
  viewFailed: 'Das PDF ist fertig, lässt sich hier aber nicht anzeigen. Du kannst es trotzdem teilen.',
  size: '%{size} · Du wählst, wer es bekommt',
  share: 'Teilen',
  shareFailed: 'Das Teilen ließ sich nicht öffnen. Bitte versuche es noch einmal.',
  damagedPhoto: 'Dieses Foto ist beschädigt und kann nicht angezeigt werden.',
};
