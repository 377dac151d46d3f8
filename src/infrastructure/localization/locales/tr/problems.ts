import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'İşlem tamamlanamadı. Hiçbir şey kaybolmadı. Lütfen tekrar deneyin.',
  storageFull:
    'Telefonun depolama alanı dolu olduğu için kaydedilemedi. Önceki kayıtlarınız güvende. Yer açıp tekrar deneyin.',
  storageFailed:
    'Telefon depolama alanına erişemedi. Alan dolu olabilir. Önceki kayıtlarınız güvende. Lütfen tekrar deneyin.',
  locked: 'İşlem bitmeden Glovekeep kilitlendi. Hiçbir şey değişmedi. Lütfen tekrar deneyin.',
  notFound: 'Bu kayıt artık kasanızda değil.',
};
