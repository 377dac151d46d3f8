import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: '¿Qué vehículo?',
  archive: {
    archived: 'Archivado',
  },
};
