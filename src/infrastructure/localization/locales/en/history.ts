export const history = {
  entry: 'Service history PDF',
  about: 'For a buyer, with receipts',
  title: 'Service history',
  preview: 'Preview PDF',
  services: {
    one: '%{count} service',
    other: '%{count} services',
  },
  include: 'Include in the PDF',
  parts: {
    receipts: {
      title: 'Receipts',
      about: 'They may show prices, your name or your address',
    },
    costs: {
      title: 'Costs',
      about: 'What you paid, and the total',
    },
    notes: {
      title: 'Notes',
      about: 'What you wrote on each service',
    },
  },
  noPapers: 'A record for a buyer. Your license, registration and insurance are never in it.',
  leftOut: {
    services: {
      one: '%{count} older service is left out to keep the file small.',
      other: '%{count} older services are left out to keep the file small.',
    },
    receipts: {
      one: '%{count} older receipt is left out to keep the file small.',
      other: '%{count} older receipts are left out to keep the file small.',
    },
    damaged: {
      one: '%{count} receipt is damaged and can’t be shown.',
      other: '%{count} receipts are damaged and can’t be shown.',
    },
  },
  pdf: {
    plate: 'Plate',
    vin: 'VIN',
    count: 'Services on record',
    services: 'Services',
    work: 'Work done',
    total: 'Total: %{amount}',
    receiptNumbers: {
      one: 'Receipt %{numbers}',
      other: 'Receipts %{numbers}',
    },
    source: 'The owner’s own record as of %{date}. No workshop or authority has verified it.',
  },
};
