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
    trafficStopHint: 'Muestra tus papeles, solo lectura',
    report: 'Registrar un accidente',
    reportHint: 'Cinco pasos guiados',
    documentHint: 'Cámara, galería o archivo',
    vehicleHint: 'Para su registro y su seguro',
    mileage: 'Anotar el odómetro',
    mileageHint: 'La lectura de hoy',
    lastMileage: 'Última lectura: %{distance}',
    needsVehicle: 'Primero agrega un vehículo',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Lo que has escrito aquí no se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
};
