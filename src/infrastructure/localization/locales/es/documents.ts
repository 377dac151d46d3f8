import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Licencia',
      number: 'Número de licencia',
      hint: 'Frente y reverso',
    },
    registration: {
      name: 'Registro',
      number: 'Número de registro',
      hint: 'Fotos o un PDF',
    },
    insurance: {
      name: 'Seguro',
      number: 'Número de póliza',
      hint: 'Tu tarjeta o su PDF',
    },
    inspection: {
      name: 'Inspección',
      number: 'Número de certificado',
      hint: 'Técnica o de emisiones',
    },
    roadside: {
      name: 'Asistencia en carretera',
      number: 'Número de socio',
      hint: 'Membresía y número de contacto',
    },
    other: {
      name: 'Otro documento',
      number: 'Número',
      hint: 'Un permiso, una garantía y más',
    },
  },
  issuer: {
    general: 'Emitido por',
    insurance: 'Aseguradora',
    roadside: 'Proveedor',
  },
  phone: {
    insurance: 'Teléfono de siniestros',
    roadside: 'Teléfono de asistencia',
  },
  status: {
    valid: 'Vigente',
    expiring: 'Por vencer',
    expired: 'Venció',
    missing: 'Falta',
  },
  title: 'Documentos',
  add: 'Agregar un documento',
  whichKind: '¿Qué documento?',
  alreadyAdded: 'Ya está. Edita o renueva',
  everyVehicle: 'Para todos los vehículos',
  setup: {
    title: {
      one: '%{count} documento por agregar',
      other: '%{count} documentos por agregar',
    },
    license: 'Agrega tu licencia',
    registration: 'Agrega el registro',
    insurance: 'Agrega el seguro',
  },
  validity: {
    starts: 'Empieza el %{date}',
    noExpiry: 'Sin vencimiento',
    ended: 'Venció el %{date}',
    until: 'Hasta el %{date}',
    today: 'Vence hoy',
    daysLeft: {
      one: 'Queda %{count} día',
      other: 'Quedan %{count} días',
    },
  },
  expiry: {
    past: '%{document}: ya venció',
    later: 'Próximo vencimiento: %{document}',
    today: '%{document}: vence hoy',
    inDays: {
      one: '%{document}: vence mañana',
      other: '%{document}: vence en %{count} días',
    },
  },
  gap: {
    title: {
      one: '%{document}: %{count} día sin cobertura',
      other: '%{document}: %{count} días sin cobertura',
    },
    message: {
      one: 'Ni el documento anterior ni su renovación cubren el %{from}.',
      other: 'Ni el documento anterior ni su renovación cubren del %{from} al %{to}.',
    },
  },
  renew: {
    action: 'Renovar',
    title: 'Renovar: %{document}',
    renewed: 'Ya se renovó',
    view: 'Ver renovación',
    upcoming: 'Próximas renovaciones',
    past: {
      one: '%{count} documento anterior',
      other: '%{count} documentos anteriores',
    },
    intro: 'Agrega las nuevas imágenes y fechas',
  },
  form: {
    loadingTitle: 'Documento',
    resume: 'El documento que estabas editando',
    type: 'Tipo: %{type}',
    title: 'Título',
    titleExample: 'Por ejemplo, «Garantía»',
    titleRequired: 'Ponle un título a este documento.',
    issued: 'Emisión',
    expires: 'Vencimiento',
    starts: 'Inicio',
    startsHint: 'Ese día reemplaza al documento anterior.',
    licenseNeeds: 'Escribe el número o agrega una imagen del frente.',
    blank: 'Primero agrega un número, una fecha o una imagen.',
    expiresBeforeIssue: 'No puede vencer antes de su emisión.',
    expiresBeforeStart: 'No puede vencer antes de empezar.',
    startsTooEarly: 'La renovación no puede empezar antes que el documento anterior.',
    showAtStop: 'Mostrar en un control',
    showAtStopHint: 'Tras tus tres documentos principales',
    images: 'Imágenes',
    renewalNeedsExpiry: 'Elige el nuevo vencimiento.',
  },
  remove: {
    action: 'Eliminar documento',
    title: '¿Eliminar este documento?',
    message: 'También se eliminan sus imágenes y recordatorios. No se puede deshacer.',
    licenseMessage:
      'Esta licencia se elimina para todos los vehículos, con sus imágenes y recordatorios. No se puede deshacer.',
  },
};
