import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Servicehistorie als PDF',
  about: 'Für Käufer, mit Belegen',
};
