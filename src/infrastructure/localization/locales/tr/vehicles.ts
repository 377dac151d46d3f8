import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {
  pick: 'Hangi araç?',
  archive: {
    archived: 'Arşivde',
    action: 'Aracı arşivle',
    hint: 'Geçmişi kalır, hatırlatıcıları durur',
    title: '%{vehicle} arşivlensin mi?',
    message:
      'Belgeleri ve geçmişi saklanır. Hatırlatıcı gelmez ve trafik kontrolünde gösterilmez. İstediğiniz zaman geri getirebilirsiniz.',
    confirm: 'Arşivle',
    done: '%{vehicle} arşivlendi.',
    notice: 'Bu araç için hatırlatıcı gelmez ve araç trafik kontrolünde gösterilmez.',
    bringBack: 'Geri getir',
    count: {
      one: '%{count} arşivlenmiş araç',
      other: '%{count} arşivlenmiş araç',
    },
  },
  vehicle: 'Araç',
  yours: 'Araçlarınız',
  add: 'Araç ekle',
  edit: 'Aracı düzenle',
  vinEnding: 'Şasi no. sonu %{digits}',
  selling: 'Satarken',
  empty: {
    title: 'Belgeleriniz hep yanınızda',
    allArchived: 'Kullanımda araç yok',
    message: 'Ehliyet, ruhsat ve sigortanızı burada, bu telefonda şifreli olarak saklayın.',
    action: 'İlk aracınızı ekleyin',
  },
  form: {
    newTitle: 'Yeni araç',
    resume: 'Düzenlediğiniz araç',
    plate: 'Plaka',
    plateRequired: 'Plakayı girin.',
    nickname: 'Takma ad',
    nicknameExample: 'Örneğin “Aile arabası”',
    make: 'Marka',
    model: 'Model',
    year: 'Yıl',
    yearRange: '%{first} ile %{last} arasında bir yıl girin.',
    unit: 'Sayaç birimi',
    mi: 'Mil',
    km: 'Kilometre',
  },
  unitChange: {
    title: 'Kayıtlı mesafeler dönüştürülsün mü?',
    message: 'Bu, aracın tüm sayaç kayıtları, bakımları ve planları için geçerlidir.',
    convert: 'Dönüştür',
    relabel: 'Yalnızca birimi değiştir',
    becomes: '%{before} yerine %{after}',
  },
  remove: {
    action: 'Aracı sil',
    title: '%{vehicle} silinsin mi?',
    message:
      'Belgeleri, görselleri, bakım geçmişi ve hatırlatıcıları kalıcı olarak silinir. Ehliyetiniz ve kaza raporlarınız kalır.',
  },
  historyPdf: {
    title: 'Bakım geçmişi PDF’i',
    hint: 'Alıcı için bir döküm',
  },
};
