import type { Strings } from '../../keys';

export const shell: Strings['shell'] = {
  tabs: {
    vault: 'Tresor',
    maintenance: 'Wartung',
    accidents: 'Unfälle',
    settings: 'Einstellungen',
  },
  quickActions: {
    title: 'Was brauchst du?',
    trafficStop: 'Kontrolle',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
