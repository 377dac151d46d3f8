export const reminders = {
  channel: 'Reminders',
  remindMe: 'Remind me',
  lead: 'Days of notice',
  leadDays: '%{count} days',
  when: {
    today: 'Today',
    tomorrow: 'Tomorrow',
    once: '%{first}, around %{time}',
    twice: '%{first} and %{second}, around %{time}',
    off: 'No alerts for this document',
    noExpiry: 'Add an expiration date to get alerts',
    over: 'No alerts are left for this date',
    renewed: 'No alerts needed: a renewal follows',
    archived: 'No alerts while the vehicle is archived',
  },
  permission: {
    needed: 'Alerts appear only once you allow notifications.',
    allow: 'Turn on notifications',
    denied: 'Notifications are off for Glovekeep, so no alerts will appear. Your reminders are still kept.',
    title: 'Notifications',
    status: {
      allowed: 'Allowed',
      notAsked: 'Not turned on yet',
      denied: 'Off. No alerts will appear.',
    },
  },
  notScheduled: 'The phone didn’t accept every reminder. Glovekeep will try again when you next unlock it.',
  alert: {
    someDocument: 'A document',
    expiresToday: '%{kind} expires today',
    expiresIn: {
      one: '%{kind} expires tomorrow',
      other: '%{kind} expires in %{count} days',
    },
    validThrough: 'Valid through %{day}.',
    serviceDue: {
      title: 'A service is due today',
      body: 'Open Glovekeep to see which one.',
    },
    serviceLikely: {
      title: 'A service may be due',
      body: 'This is an estimate from how much you drive. Check your odometer.',
    },
    insurer: {
      title: 'Contact your insurer',
      body: 'You asked to be reminded today.',
    },
  },
};
