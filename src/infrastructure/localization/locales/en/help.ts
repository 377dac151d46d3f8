export const help = {
  title: 'Help',
  crash: {
    title: 'After a crash',
    safety: 'Stop, turn on your hazard lights and get to a safe place nearby.',
    injuries: 'If anyone is hurt or in danger, call for help first.',
    exchange: 'Exchange names, plates and insurance. You don’t have to settle who is at fault.',
    record: 'Start a report in the Accidents tab. It guides you through photos and witnesses, and saves as you go.',
    insurer: 'Tell your insurer soon, and check whether local rules ask for a police report.',
  },
  stop: {
    title: 'At a traffic stop',
    mode: 'Traffic Stop shows only your license and one vehicle’s papers. Getting back to your vault takes your screen lock.',
  },
  originals: {
    title: 'Carry your originals',
    disclaimer:
      'Digital copies are a convenience backup and may not satisfy authorities. Carry your originals and follow local rules. Only documents you have added are available.',
  },
  privacy: {
    title: 'What stays on your phone',
    encrypted:
      'Your records and photos are encrypted on this phone and open with your screen lock. Reminders never show a name, plate or document number.',
    leaves: 'Nothing leaves the phone unless you share it, and you choose where it goes.',
    backup:
      'Your phone’s own backup leaves the vault out. To be ready for a lost or new phone, make a backup in Settings.',
  },
  about: {
    title: 'About Glovekeep',
    version: 'Version %{version}',
    promiseTitle: 'Yours alone',
    promise: 'No account, no subscription, no ads and no uploads. Everything works offline.',
    reportsTitle: 'Reports are personal summaries',
    reports: 'Sharing an accident report does not file an insurance claim or create an official police report.',
  },
};
