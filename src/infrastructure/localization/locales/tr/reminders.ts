import type { Strings } from '../../keys';

export const reminders: Strings['reminders'] = {
  channel: 'Hatırlatıcılar',
  remindMe: 'Bana hatırlat',
  lead: 'Kaç gün önce',
  leadDays: '%{count} gün',
  when: {
    today: 'Bugün',
    tomorrow: 'Yarın',
    once: '%{first}, %{time} civarında',
    twice: '%{first} ve %{second}, %{time} civarında',
    off: 'Bu belge için uyarı yok',
    noExpiry: 'Uyarı almak için bitiş tarihi ekleyin',
    over: 'Bu tarih için başka uyarı kalmadı',
    renewed: 'Uyarıya gerek yok: belge yenilendi',
    archived: 'Araç arşivdeyken uyarı gelmez',
  },
  permission: {
    needed: 'Uyarılar ancak bildirimlere izin verdiğinizde görünür.',
    allow: 'Bildirimleri aç',
    denied: 'Glovekeep bildirimleri kapalı olduğu için uyarı görünmeyecek. Hatırlatıcılarınız yine de saklanır.',
    title: 'Bildirimler',
    status: {
      allowed: 'İzin verildi',
      notAsked: 'Henüz açılmadı',
      denied: 'Kapalı. Uyarı görünmeyecek.',
    },
  },
  notScheduled:
    'Telefon bazı hatırlatıcıları kabul etmedi. Glovekeep, kilidi bir sonraki açışınızda yeniden deneyecek.',
  alert: {
    someDocument: 'Bir belge',
    expiresToday: '%{kind} için bugün son gün',
    expiresIn: {
      one: '%{kind} için yarın son gün',
      other: '%{kind} için %{count} gün kaldı',
    },
    validThrough: '%{day} tarihine kadar geçerli.',
    serviceDue: {
      title: 'Bugün bir bakımın zamanı geldi',
      body: 'Hangisi olduğunu görmek için Glovekeep’i açın.',
    },
    serviceLikely: {
      title: 'Bir bakımın zamanı gelmiş olabilir',
      body: 'Bu, ne kadar yol yaptığınıza dayanan bir tahmindir. Kilometre sayacınıza bakın.',
    },
    insurer: {
      title: 'Sigortacınızla iletişime geçin',
      body: 'Bugün hatırlatılmasını istemiştiniz.',
    },
  },
};
