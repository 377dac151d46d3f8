import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'No ha funcionado. No se ha perdido nada. Inténtalo de nuevo.',
  storageFull:
    'El almacenamiento está lleno y esto no se ha guardado. Lo que guardaste antes está a salvo. Libera espacio e inténtalo de nuevo.',
  storageFailed:
    'El teléfono no ha podido acceder a su almacenamiento. Puede que esté lleno. Lo que guardaste antes está a salvo. Inténtalo de nuevo.',
  locked: 'Glovekeep se bloqueó antes de terminar. No se ha cambiado nada. Inténtalo de nuevo.',
  notFound: 'Esto ya no está en tu bóveda.',
  notAnImage: 'Ese archivo no es una imagen que Glovekeep pueda leer. Elige una foto, como un JPEG o PNG.',
  imageTooLarge: 'Esa imagen es demasiado grande. El límite es de %{megabytes} MB y %{megapixels} megapíxeles.',
  cameraDenied:
    'Glovekeep no tiene permiso para usar la cámara. Elige de la galería o permite la cámara en los ajustes del teléfono.',
  cameraFailed: 'La cámara no ha funcionado. Inténtalo de nuevo o elige de la galería.',
};
