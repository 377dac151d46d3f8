import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: 'Welches Fahrzeug?',
  archive: {
    archived: 'Archiviert',
  },
};
