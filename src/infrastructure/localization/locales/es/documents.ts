import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Licencia',
      number: 'Número de licencia',
    },
    registration: {
      name: 'Registro',
      number: 'Número de registro',
    },
    insurance: {
      name: 'Seguro',
      number: 'Número de póliza',
    },
    inspection: {
      name: 'Inspección',
      number: 'Número de certificado',
    },
    roadside: {
      name: 'Asistencia en carretera',
      number: 'Número de socio',
    },
    other: {
      name: 'Otro documento',
      number: 'Número',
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
};
