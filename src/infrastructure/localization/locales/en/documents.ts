export const documents = {
  kinds: {
    license: {
      name: 'License',
      number: 'License number',
      hint: 'Front and back',
    },
    registration: {
      name: 'Registration',
      number: 'Registration number',
      hint: 'Photos or a PDF',
    },
    insurance: {
      name: 'Insurance',
      number: 'Policy number',
      hint: 'Your card or its PDF',
    },
    inspection: {
      name: 'Inspection',
      number: 'Certificate number',
      hint: 'Safety or emissions test',
    },
    roadside: {
      name: 'Roadside assistance',
      number: 'Member number',
      hint: 'Membership and the number to call',
    },
    other: {
      name: 'Other document',
      number: 'Number',
      hint: 'A permit, a warranty, anything else',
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
  title: 'Documents',
  add: 'Add a document',
  whichKind: 'Which document?',
  alreadyAdded: 'Already added. Edit or renew it',
  everyVehicle: 'Used for every vehicle',
  setup: {
    title: {
      one: '%{count} paper to add',
      other: '%{count} papers to add',
    },
    license: 'Add your license',
    registration: 'Add the registration',
    insurance: 'Add the insurance',
  },
  validity: {
    starts: 'Starts %{date}',
    noExpiry: 'No expiry date',
    ended: 'Ended %{date}',
    until: 'Until %{date}',
    today: 'Expires today',
    daysLeft: {
      one: '%{count} day left',
      other: '%{count} days left',
    },
  },
  expiry: {
    past: '%{document} has expired',
    later: '%{document} expires next',
    today: '%{document} expires today',
    inDays: {
      one: '%{document} expires tomorrow',
      other: '%{document} expires in %{count} days',
    },
  },
  gap: {
    title: {
      one: '%{document}: a gap of %{count} day',
      other: '%{document}: a gap of %{count} days',
    },
    message: {
      one: 'Neither the old document nor its renewal covers %{from}.',
      other: 'Neither the old document nor its renewal covers %{from} to %{to}.',
    },
  },
  renew: {
    action: 'Renew',
    title: 'Renew: %{document}',
    renewed: 'Renewed',
    view: 'View renewal',
    upcoming: 'Upcoming renewals',
    past: {
      one: '%{count} past document',
      other: '%{count} past documents',
    },
  },
  form: {
    loadingTitle: 'Document',
    resume: 'The document you were editing',
    type: 'Type: %{type}',
    title: 'Title',
    titleExample: 'Such as “Parking permit”',
    titleRequired: 'Give this document a title.',
    issued: 'Issued',
    expires: 'Expires',
    starts: 'Starts',
    startsHint: 'On this day it takes the old document’s place.',
    licenseNeeds: 'Enter the number, or add an image of the front.',
    blank: 'Add a number, a date or an image first.',
    expiresBeforeIssue: 'It can’t expire before it was issued.',
    expiresBeforeStart: 'It can’t expire before it starts.',
    startsTooEarly: 'A renewal can’t start before the old document did.',
    showAtStop: 'Show at a traffic stop',
    showAtStopHint: 'After your three main papers',
  },
  remove: {
    action: 'Delete document',
    title: 'Delete this document?',
    message: 'Its images and reminders are deleted with it. This can’t be undone.',
    licenseMessage: 'This license is deleted for every vehicle, with its images and reminders. This can’t be undone.',
  },
};
