export const shell = {
  tabs: {
    vault: 'Vault',
    maintenance: 'Maintenance',
    accidents: 'Accidents',
    settings: 'Settings',
  },
  quickActions: {
    title: 'What do you need?',
    trafficStop: 'Traffic Stop',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
