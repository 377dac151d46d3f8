import type { Strings } from '../../keys';

export const settings: Strings['settings'] = {
  groups: {
    general: 'General',
    support: 'Información',
  },
  lead: {
    title: 'Aviso predeterminado',
    explanation: 'Para los documentos que agregues desde ahora. Los demás conservan su recordatorio.',
    option: '%{count} días antes',
  },
  unit: {
    title: 'Unidad de distancia',
    explanation: 'Para los vehículos que agregues desde ahora. Los demás conservan su unidad.',
  },
  theme: {
    title: 'Tema',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: {
    title: 'Idioma',
    system: 'Sistema',
  },
  me: {
    title: 'Mis datos',
    purpose: 'Opcional. Evita escribir tras un accidente.',
    explanation:
      'Cada informe de accidente nuevo empieza con estos datos, para que no tengas que escribirlos en el lugar. Todos son opcionales.',
    name: 'Nombre',
    phone: 'Teléfono',
    email: 'Correo electrónico',
    emailInvalid: 'Usa el formato nombre@example.com o deja el campo vacío.',
    address: 'Dirección',
    addressHint: 'No aparece en el PDF de un informe, salvo que la incluyas.',
  },
  erase: {
    title: 'Borrar todos los datos',
    warningTitle: 'Esto no se puede deshacer',
    warning:
      'Glovekeep no guarda copias en ningún otro lugar. Si pudieras necesitar algo, haz antes una copia de seguridad.',
    word: 'BORRAR',
    instruction: 'Escribe %{word} para confirmar',
    goes: {
      title: 'Lo que se borrará',
      papers: 'Vehículos y documentos',
      history: 'Kilometraje e historial de servicio',
      reports: 'Informes de accidente y fotos',
      rest: 'Recordatorios, ajustes y la clave',
    },
    stays: 'Las copias de seguridad y los PDF que guardaste o enviaste a otro lugar se quedan donde están.',
    confirm: 'Borrar todo',
    prompt: 'Confirma que eres tú para borrar todos los datos',
  },
};
