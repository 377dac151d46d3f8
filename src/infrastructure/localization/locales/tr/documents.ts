import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {
  kinds: {
    license: {
      name: 'Ehliyet',
      number: 'Ehliyet numarası',
      hint: 'Ön ve arka yüz',
    },
    registration: {
      name: 'Ruhsat',
      number: 'Ruhsat numarası',
      hint: 'Fotoğraf veya PDF',
    },
    insurance: {
      name: 'Sigorta',
      number: 'Poliçe numarası',
      hint: 'Poliçeniz veya PDF’i',
    },
    inspection: {
      name: 'Muayene',
      number: 'Rapor numarası',
      hint: 'Araç veya egzoz muayenesi',
    },
    roadside: {
      name: 'Yol yardımı',
      number: 'Üye numarası',
      hint: 'Üyelik ve aranacak numara',
    },
    other: {
      name: 'Diğer belge',
      number: 'Numara',
      hint: 'İzin, garanti ve diğerleri',
    },
  },
  issuer: {
    general: 'Veren kurum',
    insurance: 'Sigorta şirketi',
    roadside: 'Sağlayıcı',
  },
  phone: {
    insurance: 'Hasar ihbar hattı',
    roadside: 'Yardım hattı',
  },
  status: {
    valid: 'Geçerli',
    expiring: 'Doluyor',
    expired: 'Doldu',
    missing: 'Eksik',
  },
  title: 'Belgeler',
  add: 'Belge ekle',
  whichKind: 'Hangi belge?',
  alreadyAdded: 'Zaten ekli. Düzenleyin veya yenileyin',
  everyVehicle: 'Tüm araçlar için',
  setup: {
    title: {
      one: 'Eklenecek %{count} belge',
      other: 'Eklenecek %{count} belge',
    },
    license: 'Ehliyetinizi ekleyin',
    registration: 'Ruhsatı ekleyin',
    insurance: 'Sigortayı ekleyin',
  },
  validity: {
    starts: 'Başlangıç: %{date}',
    noExpiry: 'Bitiş tarihi yok',
    ended: '%{date} tarihinde doldu',
    until: 'Bitiş: %{date}',
    today: 'Bugün doluyor',
    daysLeft: {
      one: '%{count} gün kaldı',
      other: '%{count} gün kaldı',
    },
  },
  expiry: {
    past: '%{document}: süresi doldu',
    later: 'Süresi ilk dolacak: %{document}',
    today: '%{document}: süresi bugün doluyor',
    inDays: {
      one: '%{document}: süresi yarın doluyor',
      other: '%{document}: süresi %{count} gün sonra doluyor',
    },
  },
  gap: {
    title: {
      one: '%{document}: %{count} günlük boşluk',
      other: '%{document}: %{count} günlük boşluk',
    },
    message: {
      one: '%{from} tarihinde ne eski belge ne de yenisi geçerli.',
      other: '%{from} ile %{to} arasında ne eski belge ne de yenisi geçerli.',
    },
  },
  renew: {
    action: 'Yenile',
    title: 'Yenile: %{document}',
    renewed: 'Yenilendi',
    view: 'Yenisini gör',
    upcoming: 'Başlayacak yenilemeler',
    past: {
      one: '%{count} eski belge',
      other: '%{count} eski belge',
    },
    intro: 'Yeni görsel ve tarihleri ekleyin',
  },
  form: {
    loadingTitle: 'Belge',
    resume: 'Düzenlediğiniz belge',
    type: 'Tür: %{type}',
    title: 'Başlık',
    titleExample: 'Örneğin “Park izni”',
    titleRequired: 'Bu belgeye bir başlık verin.',
    issued: 'Veriliş',
    expires: 'Bitiş',
    starts: 'Başlangıç',
    startsHint: 'O gün eski belgenin yerini alır.',
    licenseNeeds: 'Numarayı girin veya ön yüzün görselini ekleyin.',
    blank: 'Önce bir numara, tarih veya görsel ekleyin.',
    expiresBeforeIssue: 'Bitiş, veriliş tarihinden önce olamaz.',
    expiresBeforeStart: 'Bitiş, başlangıçtan önce olamaz.',
    startsTooEarly: 'Yenileme, eski belgeden önce başlayamaz.',
    showAtStop: 'Trafik kontrolünde göster',
    showAtStopHint: 'Üç ana belgenizden sonra',
    images: 'Görseller',
    renewalNeedsExpiry: 'Yeni bitiş tarihini seçin.',
  },
  remove: {
    action: 'Belgeyi sil',
    title: 'Bu belge silinsin mi?',
    message: 'Görselleri ve hatırlatıcıları da silinir. Bu işlem geri alınamaz.',
    licenseMessage:
      'Bu ehliyet, görselleri ve hatırlatıcılarıyla birlikte tüm araçlardan silinir. Bu işlem geri alınamaz.',
  },
};
