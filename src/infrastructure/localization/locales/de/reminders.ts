import type { Strings } from '../../keys';

export const reminders: Strings['reminders'] = {
  channel: 'Erinnerungen',
  remindMe: 'Erinnere mich',
  lead: 'Tage im Voraus',
  leadDays: '%{count} Tage',
  when: {
    today: 'Heute',
    tomorrow: 'Morgen',
    once: '%{first}, gegen %{time}',
    twice: '%{first} und %{second}, gegen %{time}',
    off: 'Keine Hinweise zu diesem Dokument',
    noExpiry: 'Gib für Hinweise ein Ablaufdatum an',
    over: 'Zu diesem Datum kommt kein Hinweis mehr',
    renewed: 'Keine Hinweise nötig: Es ist schon verlängert',
    archived: 'Keine Hinweise, solange das Fahrzeug archiviert ist',
  },
  permission: {
    needed: 'Hinweise erscheinen erst, wenn du Mitteilungen erlaubst.',
    allow: 'Mitteilungen erlauben',
    denied:
      'Mitteilungen sind für Glovekeep aus, daher erscheinen keine Hinweise. Deine Erinnerungen bleiben erhalten.',
    title: 'Mitteilungen',
    status: {
      allowed: 'Erlaubt',
      notAsked: 'Noch nicht erlaubt',
      denied: 'Aus. Es erscheinen keine Hinweise.',
    },
  },
  notScheduled:
    'Das Telefon hat nicht jede Erinnerung angenommen. Glovekeep versucht es beim nächsten Entsperren erneut.',
  alert: {
    someDocument: 'Ein Dokument',
    expiresToday: '%{kind} läuft heute ab',
    expiresIn: {
      one: '%{kind} läuft morgen ab',
      other: '%{kind} läuft in %{count} Tagen ab',
    },
    validThrough: 'Gültig bis %{day}.',
    serviceDue: {
      title: 'Heute ist eine Wartung fällig',
      body: 'Öffne Glovekeep, um zu sehen, welche.',
    },
    serviceLikely: {
      title: 'Eine Wartung könnte fällig sein',
      body: 'Das ist aus deiner Fahrleistung geschätzt. Prüfe den Kilometerstand.',
    },
    insurer: {
      title: 'Melde dich bei deiner Versicherung',
      body: 'Du wolltest heute daran erinnert werden.',
    },
  },
};
