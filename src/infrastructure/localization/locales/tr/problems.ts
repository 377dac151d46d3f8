import type { Strings } from '../../keys';

export const problems: Strings['problems'] = {
  unexpected: 'İşlem tamamlanamadı. Hiçbir şey kaybolmadı. Lütfen tekrar deneyin.',
  storageFull:
    'Telefonun depolama alanı dolu olduğu için kaydedilemedi. Önceki kayıtlarınız güvende. Yer açıp tekrar deneyin.',
  storageFailed:
    'Telefon depolama alanına erişemedi. Alan dolu olabilir. Önceki kayıtlarınız güvende. Lütfen tekrar deneyin.',
  locked: 'İşlem bitmeden Glovekeep kilitlendi. Hiçbir şey değişmedi. Lütfen tekrar deneyin.',
  notFound: 'Bu kayıt artık kasanızda değil.',
  notAnImage: 'Bu dosya Glovekeep’in okuyabileceği bir resim değil. JPEG veya PNG gibi bir fotoğraf seçin.',
  imageTooLarge: 'Bu resim çok büyük. Sınır %{megabytes} MB ve %{megapixels} megapikseldir.',
  cameraDenied:
    'Glovekeep’in kamerayı kullanma izni yok. Galeriden seçin veya telefon ayarlarından kameraya izin verin.',
  cameraFailed: 'Kamera çalışmadı. Tekrar deneyin veya galeriden seçin.',
};
