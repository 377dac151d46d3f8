import type { Strings } from '../../keys';

export const shell: Strings['shell'] = {
  tabs: {
    vault: 'Bóveda',
    maintenance: 'Mantenimiento',
    accidents: 'Accidentes',
    settings: 'Ajustes',
  },
  quickActions: {
    title: '¿Qué necesitas?',
    trafficStop: 'Control',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
