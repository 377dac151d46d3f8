import type { Strings } from '../../keys';

export const search: Strings['search'] = {
  title: 'Ara',
  placeholder: 'Ad, numara veya yer',
  clear: 'Temizle',
  report: 'Kaza raporu',
  start: {
    title: 'Kasanızdaki her şeyi bulun',
    message: 'Araçlar, belgeler, bakımlar ve kaza raporları.',
  },
  none: {
    title: 'Sonuç bulunamadı',
    message: 'Yazımı kontrol edin veya daha az sözcük deneyin.',
  },
  groups: {
    vehicles: 'Araçlar',
    documents: 'Belgeler',
    services: 'Bakımlar',
    reports: 'Kaza raporları',
  },
  more: {
    vehicles: 'Diğer araçlar',
    documents: 'Diğer belgeler',
    services: 'Diğer bakımlar',
    reports: 'Diğer raporlar',
  },
};
