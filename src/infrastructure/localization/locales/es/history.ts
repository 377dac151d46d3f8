import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Historial de servicio en PDF',
  about: 'Para un comprador, con recibos',
};
