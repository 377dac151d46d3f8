import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Ehliyet',
      number: 'Ehliyet numarası',
    },
    registration: {
      name: 'Ruhsat',
      number: 'Ruhsat numarası',
    },
    insurance: {
      name: 'Sigorta',
      number: 'Poliçe numarası',
    },
    inspection: {
      name: 'Muayene',
      number: 'Rapor numarası',
    },
    roadside: {
      name: 'Yol yardımı',
      number: 'Üye numarası',
    },
    other: {
      name: 'Diğer belge',
      number: 'Numara',
    },
  },
  issuer: {
    general: 'Veren kurum',
    insurance: 'Sigorta şirketi',
    roadside: 'Sağlayıcı',
  },
  phone: {
    insurance: 'Hasar ihbar hattı',
    roadside: 'Yardım hattı',
  },
  status: {
    valid: 'Geçerli',
    expiring: 'Doluyor',
    expired: 'Doldu',
    missing: 'Eksik',
  },
};
