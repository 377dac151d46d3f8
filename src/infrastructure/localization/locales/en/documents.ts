export const documents = {
  kinds: {
    license: {
      name: 'License',
      number: 'License number',
    },
    registration: {
      name: 'Registration',
      number: 'Registration number',
    },
    insurance: {
      name: 'Insurance',
      number: 'Policy number',
    },
    inspection: {
      name: 'Inspection',
      number: 'Certificate number',
    },
    roadside: {
      name: 'Roadside assistance',
      number: 'Member number',
    },
    other: {
      name: 'Other document',
      number: 'Number',
    },
  },
  issuer: {
    general: 'Issued by',
    insurance: 'Insurer',
    roadside: 'Provider',
  },
  phone: {
    insurance: 'Claims phone',
    roadside: 'Assistance phone',
  },
  status: {
    valid: 'Valid',
    expiring: 'Expiring',
    expired: 'Expired',
    missing: 'Missing',
  },
};
