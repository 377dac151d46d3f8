import type { Strings } from '../../keys';

export const help: Strings['help'] = {
  title: 'Ayuda',
  crash: {
    title: 'Después de un accidente',
    safety: 'Detente, enciende las luces de emergencia y ve a un lugar seguro cercano.',
    injuries: 'Si hay alguien herido o en peligro, pide ayuda primero.',
    exchange: 'Intercambia nombres, matrículas y datos del seguro. No tienes que decidir de quién es la culpa.',
    record: 'Empieza un informe en la pestaña Accidentes. Te guía con las fotos y los testigos, y se guarda solo.',
    insurer: 'Avisa pronto a tu aseguradora y revisa si las normas locales exigen un informe policial.',
  },
  stop: {
    title: 'En un control',
    mode: 'Control muestra solo tu licencia y los documentos de un vehículo. Para volver a tu bóveda se necesita tu bloqueo de pantalla.',
  },
  originals: {
    title: 'Lleva tus originales',
    disclaimer:
      'Las copias digitales son un respaldo práctico y puede que las autoridades no las acepten. Lleva tus originales y sigue las normas locales. Solo están disponibles los documentos que hayas agregado.',
  },
  privacy: {
    title: 'Lo que se queda en tu teléfono',
    encrypted:
      'Tus registros y fotos están cifrados en este teléfono y se abren con tu bloqueo de pantalla. Los recordatorios nunca muestran nombres, matrículas ni números de documento.',
    leaves: 'Nada sale del teléfono a menos que lo compartas, y tú eliges adónde va.',
    backup:
      'La copia de seguridad del teléfono no incluye la bóveda. Por si lo pierdes o lo cambias, haz una copia de seguridad en Ajustes.',
  },
  about: {
    title: 'Acerca de Glovekeep',
    version: 'Versión %{version}',
    promiseTitle: 'Solo para ti',
    promise: 'Sin cuenta, sin suscripción, sin anuncios y sin subir nada. Todo funciona sin conexión.',
    reportsTitle: 'Los informes son resúmenes personales',
    reports:
      'Compartir un informe de accidente no presenta una reclamación al seguro ni crea un informe policial oficial.',
  },
};
