import type { Strings } from '../../keys';

export const reminders: Strings['reminders'] = {
  channel: 'Recordatorios',
  remindMe: 'Recordarme',
  lead: 'Días de anticipación',
  leadDays: '%{count} días',
  when: {
    today: 'Hoy',
    tomorrow: 'Mañana',
    once: '%{first}, hacia las %{time}',
    twice: '%{first} y %{second}, hacia las %{time}',
    off: 'Sin avisos para este documento',
    noExpiry: 'Agrega una fecha de vencimiento para recibir avisos',
    over: 'No quedan avisos para esta fecha',
    renewed: 'No hacen falta avisos: ya hay una renovación',
    archived: 'Sin avisos mientras el vehículo esté archivado',
  },
  permission: {
    needed: 'Los avisos solo aparecen si permites las notificaciones.',
    allow: 'Activar notificaciones',
    denied:
      'Las notificaciones de Glovekeep están desactivadas, así que no aparecerán avisos. Tus recordatorios se conservan.',
    title: 'Notificaciones',
    status: {
      allowed: 'Permitidas',
      notAsked: 'Aún sin activar',
      denied: 'Desactivadas. No aparecerán avisos.',
    },
  },
  notScheduled: 'El teléfono no aceptó todos los recordatorios. Glovekeep lo intentará de nuevo al desbloquearlo.',
  alert: {
    someDocument: 'Un documento',
    expiresToday: '%{kind} vence hoy',
    expiresIn: {
      one: '%{kind} vence mañana',
      other: '%{kind} vence en %{count} días',
    },
    validThrough: 'Vigente hasta el %{day}.',
    serviceDue: {
      title: 'Hoy toca un servicio',
      body: 'Abre Glovekeep para ver cuál.',
    },
    serviceLikely: {
      title: 'Puede que toque un servicio',
      body: 'Es un cálculo según cuánto conduces. Revisa el odómetro.',
    },
    insurer: {
      title: 'Contacta a tu aseguradora',
      body: 'Pediste un recordatorio para hoy.',
    },
  },
};
