import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: '¿Qué vehículo?',
  archive: {
    archived: 'Archivado',
    action: 'Archivar vehículo',
    hint: 'Conserva el historial, sin recordatorios',
    title: '¿Archivar %{vehicle}?',
    message:
      'Sus documentos e historial se conservan. No tendrá recordatorios ni se mostrará en un control. Puedes recuperarlo cuando quieras.',
    confirm: 'Archivar',
    done: 'Se archivó %{vehicle}.',
    notice: 'Este vehículo no tiene recordatorios ni se muestra en un control.',
    bringBack: 'Recuperar',
    count: {
      one: '%{count} vehículo archivado',
      other: '%{count} vehículos archivados',
    },
  },
  vehicle: 'Vehículo',
  yours: 'Tus vehículos',
  add: 'Agregar vehículo',
  edit: 'Editar vehículo',
  vinEnding: 'VIN terminado en %{digits}',
  selling: 'Cuando lo vendas',
  empty: {
    title: 'Tus papeles, siempre contigo',
    allArchived: 'Ningún vehículo en uso',
    message: 'Guarda aquí tu licencia, registro y seguro, cifrados en este teléfono.',
    action: 'Agrega tu primer vehículo',
  },
  form: {
    newTitle: 'Nuevo vehículo',
    resume: 'El vehículo que estabas editando',
    plate: 'Matrícula',
    plateRequired: 'Escribe la matrícula.',
    nickname: 'Apodo',
    nicknameExample: 'Por ejemplo, «Auto familiar»',
    make: 'Marca',
    model: 'Modelo',
    year: 'Año',
    yearRange: 'Escribe un año entre %{first} y %{last}.',
    unit: 'Unidad del odómetro',
    mi: 'Millas',
    km: 'Kilómetros',
  },
  unitChange: {
    title: '¿Convertir las distancias registradas?',
    message: 'Se aplica a todas las lecturas, servicios y planes de este vehículo.',
    convert: 'Convertir',
    relabel: 'Cambiar solo la unidad',
    becomes: '%{before} pasa a ser %{after}',
  },
  remove: {
    action: 'Eliminar vehículo',
    title: '¿Eliminar %{vehicle}?',
    message:
      'Sus documentos, imágenes, historial de servicio y recordatorios se eliminan para siempre. Tu licencia y tus informes de accidente se conservan.',
  },
  historyPdf: {
    title: 'Historial de servicio en PDF',
    hint: 'Un registro para quien lo compre',
  },
};
