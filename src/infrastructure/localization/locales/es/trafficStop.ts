import type { Strings } from '../../keys';

export const trafficStop: Strings['trafficStop'] = {
  title: 'Control',
  resume: 'Mostrar tus documentos',
  choose: '¿Qué vehículo conduces?',
  exit: 'Salir',
  exitPrompt: 'Confirma que eres tú para salir del modo Control',
  banner: 'Esta es una copia digital. Pueden pedirte el original.',
  documents: 'Documentos',
  empty: {
    title: 'No se agregaron documentos',
    message: 'Por ahora, muestra los originales. Los documentos que agregues aparecerán aquí.',
  },
  blank: 'No se guardaron datos ni imágenes de este documento.',
  validFrom: 'Vigente desde',
  validThrough: 'Vigente hasta',
  issued: 'Emisión',
  zoom: 'Ampliar: %{name}',
  tapToZoom: 'Toca para ampliar',
  openPdf: 'Abrir PDF',
  openNumberedPdf: 'Abrir PDF %{number}',
  pinning: {
    title: 'Antes de entregar tu teléfono',
    guidedAccess:
      'Glovekeep no puede impedir que alguien salga de la app. Activa Acceso guiado en los ajustes de Accesibilidad y, en un control, presiona tres veces el botón lateral o de inicio.',
    appPinning:
      'Glovekeep no puede impedir que alguien salga de la app. Activa Fijar apps en los ajustes de Seguridad. En un control, abre las apps recientes, toca el ícono de Glovekeep y elige Fijar.',
    dismiss: 'Entendido',
  },
};
