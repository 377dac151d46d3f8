import type { Strings } from '../../keys';

export const search: Strings['search'] = {
  title: 'Buscar',
  placeholder: 'Nombre, número o lugar',
  clear: 'Borrar',
  report: 'Informe de accidente',
  start: {
    title: 'Encuentra lo que sea en tu bóveda',
    message: 'Vehículos, documentos, servicios e informes de accidente.',
  },
  none: {
    title: 'Sin resultados',
    message: 'Revisa la ortografía o usa menos palabras.',
  },
  groups: {
    vehicles: 'Vehículos',
    documents: 'Documentos',
    services: 'Servicios',
    reports: 'Informes de accidente',
  },
  more: {
    vehicles: 'Más vehículos',
    documents: 'Más documentos',
    services: 'Más servicios',
    reports: 'Más informes',
  },
};
