import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'No ha funcionado. No se ha perdido nada. Inténtalo de nuevo.',
  storageFull:
    'El almacenamiento está lleno y esto no se ha guardado. Lo que guardaste antes está a salvo. Libera espacio e inténtalo de nuevo.',
  storageFailed:
    'El teléfono no ha podido acceder a su almacenamiento. Puede que esté lleno. Lo que guardaste antes está a salvo. Inténtalo de nuevo.',
  locked: 'Glovekeep se bloqueó antes de terminar. No se ha cambiado nada. Inténtalo de nuevo.',
  notFound: 'Esto ya no está en tu bóveda.',
};
