import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: 'Hangi araç?',
  archive: {
    archived: 'Arşivde',
  },
};
