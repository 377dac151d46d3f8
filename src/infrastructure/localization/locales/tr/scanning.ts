import type { Strings } from '../../keys';

export const scanning: Strings['scanning'] = {
  check: 'Bilgileri kontrol edin',
  use: 'Bu bilgileri kullan',
  again: 'Yeniden tara',
  absent: 'Bulunamadı',
  torchOn: 'Işığı aç',
  torchOff: 'Işığı kapat',
  typeInstead: 'Elle yaz',
  camera: {
    denied: {
      title: 'Kamera izni kapalı',
      message: 'Taramak için telefon ayarlarından Glovekeep’e kamera izni verin.',
    },
    failed: {
      title: 'Kamera başlatılamadı',
      message: 'Başka bir uygulama kullanıyor olabilir. Girdikleriniz duruyor.',
    },
  },
  license: {
    title: 'Barkodu tara',
    aim: 'ABD veya Kanada ehliyetinin arkasındaki geniş barkodu çerçeveye sığdırın.',
    otherCode: 'Bu, bir ABD veya Kanada ehliyetinin barkodu değil.',
    privacy: 'Yalnızca bu bilgiler kullanılır. Barkodun geri kalanı saklanmaz.',
    name: 'Ad soyad',
    number: 'Ehliyet numarası',
    issuer: 'Veren makam',
    issuedOn: 'Veriliş tarihi',
    expiresOn: 'Bitiş tarihi',
  },
  vin: {
    label: 'Şasi numarası',
    title: 'Kapı etiketini tara',
    aim: 'Sürücü kapısını açın ve etiketteki barkodu çerçeveye sığdırın.',
    otherCode: 'Bu barkodda şasi numarası yok. 17 karakterin yanındakini deneyin.',
    where: 'Sürücü kapısındaki etikette ve ruhsatta yazar.',
    shape: 'Şasi numarası 17 harf ve rakamdan oluşur; I, O ve Q içermez.',
    checkDigit:
      'Kontrol basamağı uyuşmuyor; yazım hatası olabilir. Avrupa araçlarında bu normaldir, yine de kaydedebilirsiniz.',
    make: 'Marka',
    year: 'Yıl',
    suggestion: 'Bu numaraya göre: %{vehicle}',
    fillIn: 'Forma ekle',
  },
};
