export const search = {
  title: 'Search',
  placeholder: 'A name, number or place',
  clear: 'Clear',
  report: 'Accident report',
  start: {
    title: 'Find anything in your vault',
    message: 'Vehicles, documents, services and accident reports.',
  },
  none: {
    title: 'Nothing found',
    message: 'Check the spelling, or try fewer words.',
  },
  groups: {
    vehicles: 'Vehicles',
    documents: 'Documents',
    services: 'Services',
    reports: 'Accident reports',
  },
  more: {
    vehicles: 'More vehicles',
    documents: 'More documents',
    services: 'More services',
    reports: 'More reports',
  },
};
