import type { Strings } from '../../keys';

export const lock: Strings['lock'] = {
  appName: 'Glovekeep',
  tagline: 'Los papeles de tu vehículo, cifrados en este teléfono.',
  unlock: 'Desbloquear',
  prompt: 'Abre tu bóveda',
  refused: 'La bóveda sigue bloqueada. Inténtalo de nuevo cuando quieras.',
  noScreenLock:
    'Configura un bloqueo de pantalla para usar Glovekeep. Basta un PIN, un patrón o una contraseña. Lo que guardaste sigue aquí.',
  noPasscode:
    'Configura un código para usar Glovekeep: en Ajustes, elige Face ID y código (o Touch ID y código) y luego Activar código. Lo que guardaste sigue aquí.',
  continue: 'Continuar',
  emergency: {
    call: 'Emergencias · %{number}',
    noDialler: 'Este dispositivo no puede abrir el marcador. Llama al %{number} desde cualquier teléfono.',
  },
  fresh: {
    action: 'Empezar de cero',
    title: '¿Borrar esta bóveda?',
    message: 'Sus registros e imágenes se eliminarán de este teléfono para siempre y empezarás con una bóveda vacía.',
    confirm: 'Borrar bóveda',
  },
  trouble: {
    noCipher: {
      title: 'Esta versión no puede cifrar',
      message:
        'Glovekeep no guarda nada sin cifrado, y esta versión no lo incluye. Instala la app completa en lugar de usar Expo Go.',
    },
    keyMissing: {
      title: 'Falta la clave de la bóveda',
      message:
        'Este teléfono ya no tiene la clave y la bóveda no se puede abrir. Sus archivos están intactos. Puedes restaurar una copia de seguridad o empezar de cero.',
    },
    keyUnreadable: {
      title: 'No se ha podido leer la clave',
      message:
        'El almacenamiento seguro del teléfono no responde. Tu bóveda está intacta. Inténtalo de nuevo o reinicia el teléfono.',
    },
    wrongKey: {
      title: 'La clave no abre esta bóveda',
      message:
        'La bóveda se creó con otra clave o está dañada. Sus archivos están intactos. Puedes restaurar una copia de seguridad o empezar de cero.',
    },
    recordsMissing: {
      title: 'Faltan los registros de la bóveda',
      message:
        'En este teléfono solo quedan sus imágenes, y están intactas. Puedes restaurar una copia de seguridad o empezar de cero.',
    },
    tooNew: {
      title: 'Actualiza Glovekeep',
      message:
        'Esta bóveda se guardó con una versión más reciente de la app. Está intacta y se abrirá cuando actualices.',
    },
    storageFull: {
      title: 'El almacenamiento está lleno',
      message:
        'Glovekeep necesita un poco de espacio para preparar la bóveda. No se ha perdido nada. Libera espacio e inténtalo de nuevo.',
    },
    unreadable: {
      title: 'No se ha podido abrir la bóveda',
      message:
        'El teléfono no ha podido leer su almacenamiento. No se ha cambiado nada. Inténtalo de nuevo o reinicia antes el teléfono.',
    },
  },
};
