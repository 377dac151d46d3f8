import type { Strings } from '../../keys';

export const backup: Strings['backup'] = {
  group: 'Copia de seguridad',
  start: 'Hacer una copia ahora',
  last: 'Última copia: %{date}',
  never: 'Aún no hay ninguna copia',
  prompt: 'Haz una copia de tu bóveda',
  title: 'Copia de tu bóveda',
  make: 'Crear la copia',
  save: 'Guardar en una carpeta',
  share: 'Compartir el archivo',
  leave:
    'Una copia debe salir de este teléfono o se perderá con él. Guarda una en una computadora, una memoria USB o la nube.',
  shared:
    'Glovekeep no sabe si el archivo compartido llegó, así que compruébalo. Solo una copia guardada en una carpeta se verifica y cuenta como tu última copia.',
  stayOpen: 'Mantén Glovekeep abierto hasta que termine.',
  damagedImages: {
    one: '%{count} imagen ya estaba dañada en la bóveda y falta en esta copia. Todo lo demás está completo.',
    other: '%{count} imágenes ya estaban dañadas en la bóveda y faltan en esta copia. Todo lo demás está completo.',
  },
  saved: {
    title: 'Copia guardada',
    message: 'La copia de tu carpeta se comprobó y se abre con tu frase secreta.',
  },
  steps: {
    choose: 'Elige una frase secreta',
    encrypt: 'Cifrar y comprobar',
    keep: 'Guárdala en un lugar seguro',
    file: 'Busca el archivo',
    unlock: 'Escribe su frase secreta',
    review: 'Revisa su contenido',
  },
  stage: {
    writing: 'Cifrando tu bóveda…',
    checking: 'Comprobando el archivo…',
    saving: 'Guardando y comprobando la copia…',
    opening: 'Abriendo la copia…',
    restoring: 'Restaurando tu bóveda…',
  },
  counts: {
    vehicles: {
      one: 'Vehículo',
      other: 'Vehículos',
    },
    documents: {
      one: 'Documento',
      other: 'Documentos',
    },
    services: {
      one: 'Servicio',
      other: 'Servicios',
    },
    readings: {
      one: 'Lectura',
      other: 'Lecturas',
    },
    reports: {
      one: 'Informe',
      other: 'Informes',
    },
    images: {
      one: 'Imagen',
      other: 'Imágenes',
    },
  },
  passphrase: {
    label: 'Frase secreta',
    again: 'Escríbela otra vez',
    hint: 'Al menos %{count} caracteres. Sirven varias palabras sin relación.',
    suggest: 'Sugerir una segura',
    show: 'Mostrar lo que escribo',
    hide: 'Ocultar lo que escribo',
    warningTitle: 'No se puede recuperar',
    warning: 'Sin la frase secreta nadie puede abrir la copia, ni siquiera tú. Anótala fuera de este teléfono.',
    tooShort: 'Usa al menos %{count} caracteres.',
    outerSpace: 'Quita el espacio del principio o del final. Luego es fácil olvidarlo.',
    unusable: "Elige otra, sin caracteres invisibles y que no tenga la forma x'…'.",
    different: 'Las dos no coinciden.',
    missing: 'Escribe la frase secreta de la copia.',
    suggested: 'Anota %{passphrase} y escríbela otra vez abajo.',
  },
  stop: {
    title: '¿Detener esta copia?',
    message: 'Aún no se ha guardado ninguna copia.',
    confirm: 'Detener la copia',
    cancel: 'Seguir',
  },
  nudge: {
    first: {
      title: 'Tu bóveda solo está en este teléfono',
      message: 'Si pierdes el teléfono, una copia de seguridad cifrada lo recupera todo.',
    },
    again: {
      title: 'Es hora de una copia nueva',
      message: 'La última tiene medio año o más. Lo que agregaste después solo está en este teléfono.',
    },
  },
  restore: {
    title: 'Restaurar una copia',
    subtitle: 'Desde un archivo .glovekeep',
    findTitle: 'Recupera tu bóveda',
    find: 'Elige el archivo cuyo nombre termina en .glovekeep. Verás su contenido antes de que cambie nada.',
    pick: 'Elegir archivo',
    pickAgain: 'Elegir otro archivo',
    passphraseHint: 'La que elegiste al hacer esta copia.',
    open: 'Abrir la copia',
    confirm: 'Restaurar esta copia',
    stopped: 'Restauración detenida. Tu bóveda sigue igual.',
  },
  restored: {
    title: 'Tu bóveda está de vuelta',
    message: 'Todo el contenido de la copia está en este teléfono, comprobado y cifrado con una clave nueva.',
  },
  replace: {
    warning: 'Al restaurar se reemplaza la bóveda de este teléfono. No se combinan.',
    title: '¿Reemplazar la bóveda de este teléfono?',
    message: 'Lo que contenga y no esté en la copia se eliminará para siempre.',
    confirm: 'Reemplazar la bóveda',
    prompt: 'Reemplaza tu bóveda con la copia',
  },
  unfinished: {
    locked: 'Glovekeep se bloqueó antes de terminar. Tu bóveda sigue igual.',
    backup: {
      title: 'La copia no se terminó',
      closed:
        'Glovekeep se cerró antes de guardar y comprobar una copia. Tu bóveda sigue igual. Vuelve a hacer la copia.',
    },
    restore: {
      title: 'La restauración no se terminó',
      closed: 'Glovekeep se cerró antes de terminar. Tu bóveda sigue igual. Vuelve a restaurar.',
    },
  },
  problems: {
    wrongPassphrase:
      'Esa frase no abre este archivo. Revisa las mayúsculas y los espacios. Si es correcta, el archivo está dañado o no es una copia de Glovekeep.',
    notABackup: 'Ese archivo no es una copia de Glovekeep. Elige uno cuyo nombre termine en .glovekeep.',
    damaged: 'Esta copia está incompleta o dañada. Vuelve a pasarla al teléfono o elige otra. Tu bóveda sigue igual.',
    invalid:
      'Esta copia se modificó fuera de Glovekeep y algunos registros no se pueden usar. Elige otra. Tu bóveda sigue igual.',
    tooNew: 'Esta copia se hizo con una versión más reciente de Glovekeep. Actualiza la app y luego restáurala.',
    tooLarge:
      'Es más de lo que cabe en una copia. Los límites son %{gigabytes} GB, %{count} registros y %{megabytes} MB por imagen.',
    notVerified: 'La copia nueva no pasó la comprobación y se descartó. Tu bóveda sigue igual. Inténtalo de nuevo.',
    notSaved:
      'Esa carpeta no recibió una copia completa, así que no se dejó ninguna. Inténtalo de nuevo o elige otra carpeta.',
    noRoom: 'No hay espacio para guardar y comprobar la copia. Libera espacio o elige otra carpeta.',
    badCopyLeft:
      'La copia de esa carpeta no pasó la comprobación y no se pudo quitar. Bórrala allí y elige otra carpeta.',
    dateNotNoted:
      'La copia está a salvo, pero Glovekeep no pudo anotar su fecha. Puede que el almacenamiento esté lleno.',
  },
};
