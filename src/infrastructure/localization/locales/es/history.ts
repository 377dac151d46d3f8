import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Historial de servicio en PDF',
  about: 'Para un comprador, con recibos',
  title: 'Historial de servicio',
  preview: 'Ver el PDF',
  services: {
    one: '%{count} servicio',
    other: '%{count} servicios',
  },
  include: 'Incluir en el PDF',
  parts: {
    receipts: {
      title: 'Recibos',
      about: 'Pueden mostrar precios, tu nombre o tu dirección',
    },
    costs: {
      title: 'Costos',
      about: 'Lo que pagaste y el total',
    },
    notes: {
      title: 'Notas',
      about: 'Lo que anotaste en cada servicio',
    },
  },
  noPapers: 'Un historial para un comprador. Nunca incluye tu licencia, registro ni seguro.',
  leftOut: {
    services: {
      one: 'Se omite %{count} servicio antiguo para que el archivo sea ligero.',
      other: 'Se omiten %{count} servicios antiguos para que el archivo sea ligero.',
    },
    receipts: {
      one: 'Se omite %{count} recibo antiguo para que el archivo sea ligero.',
      other: 'Se omiten %{count} recibos antiguos para que el archivo sea ligero.',
    },
    damaged: {
      one: '%{count} recibo está dañado y no se puede mostrar.',
      other: '%{count} recibos están dañados y no se pueden mostrar.',
    },
  },
  pdf: {
    plate: 'Matrícula',
    vin: 'VIN',
    count: 'Servicios registrados',
    services: 'Servicios',
    work: 'Trabajo realizado',
    total: 'Total: %{amount}',
    receiptNumbers: {
      one: 'Recibo %{numbers}',
      other: 'Recibos %{numbers}',
    },
    source: 'Registro del propietario al %{date}. Ningún taller ni autoridad lo ha verificado.',
  },
};
