import type { Strings } from '../../keys';

export const pdf: Strings['pdf'] = {
  title: 'PDF önizlemesi',
  status: {
    printing: 'PDF hazırlanıyor…',
    ready: 'PDF hazır',
    failed: 'PDF oluşturulamadı',
  },
  printFailed: 'Girdiğiniz her şey güvende. Lütfen tekrar deneyin.',
  tookTooLong: 'Çok uzun sürdü. Girdiğiniz her şey güvende. Lütfen tekrar deneyin.',
  viewFailed: 'PDF hazır ancak burada gösterilemiyor. Yine de paylaşabilirsiniz.',
  size: '%{size} · Alıcıyı siz seçersiniz',
  share: 'Paylaş',
  shareFailed: 'Paylaşım açılamadı. Lütfen tekrar deneyin.',
  damagedPhoto: 'Bu fotoğraf bozuk olduğu için gösterilemiyor.',
};
