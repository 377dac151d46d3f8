import type { Strings } from '../../keys';

export const shell: Strings['shell'] = {
  tabs: {
    vault: 'Kasa',
    maintenance: 'Bakım',
    accidents: 'Kazalar',
    settings: 'Ayarlar',
  },
  quickActions: {
    title: 'Neye ihtiyacınız var?',
    trafficStop: 'Trafik kontrolü',
  },
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Buraya girdikleriniz henüz kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye devam et',
  },
};
