export const settings = {
  groups: {
    general: 'General',
    support: 'Support',
  },
  lead: {
    title: 'Default reminder',
    explanation: 'For documents you add from now on. The others keep their own reminder.',
    option: '%{count} days before',
  },
  unit: {
    title: 'Distance unit',
    explanation: 'For vehicles you add from now on. The others keep their own unit.',
  },
  theme: {
    title: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    title: 'Language',
    system: 'System',
  },
  me: {
    title: 'My details',
    purpose: 'Optional. Saves typing after a crash.',
    explanation:
      'Each new accident report starts with these, so you don’t have to type them at the scene. All are optional.',
    name: 'Name',
    phone: 'Phone',
    email: 'Email',
    emailInvalid: 'Use the form name@example.com, or leave this blank.',
    address: 'Address',
    addressHint: 'Left out of a report’s PDF unless you include it.',
  },
  erase: {
    title: 'Delete all data',
    warningTitle: 'This can’t be undone',
    warning: 'Glovekeep keeps no copy anywhere else. If you may need any of it again, make a backup first.',
    word: 'DELETE',
    instruction: 'Type %{word} to confirm',
    goes: {
      title: 'What will be deleted',
      papers: 'Vehicles and documents',
      history: 'Mileage and service history',
      reports: 'Accident reports and photos',
      rest: 'Reminders, settings and the key',
    },
    stays: 'Backups and PDFs that you saved or sent elsewhere stay where they are.',
    confirm: 'Delete everything',
    prompt: 'Confirm it’s you to delete all data',
  },
};
