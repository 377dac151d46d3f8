import type { Strings } from '../../keys';

export const trafficStop: Strings['trafficStop'] = {
  title: 'Trafik kontrolü',
  resume: 'Belgelerinizi gösterme',
  choose: 'Hangi aracı kullanıyorsunuz?',
  exit: 'Çık',
  exitPrompt: 'Trafik kontrolünden çıkmak için kimliğinizi doğrulayın',
  banner: 'Bu dijital bir kopyadır. Aslı istenebilir.',
  documents: 'Belgeler',
  empty: {
    title: 'Belge eklenmedi',
    message: 'Şimdilik asıllarını gösterin. Sonradan eklediğiniz belgeler burada görünür.',
  },
  blank: 'Bu belge için bilgi veya görsel kaydedilmedi.',
  validFrom: 'Başlangıç tarihi',
  validThrough: 'Son geçerlilik tarihi',
  issued: 'Veriliş tarihi',
  zoom: 'Yakınlaştır: %{name}',
  tapToZoom: 'Büyütmek için dokunun',
  openPdf: 'PDF’yi aç',
  openNumberedPdf: '%{number}. PDF’yi aç',
  pinning: {
    title: 'Telefonunuzu vermeden önce',
    guidedAccess:
      'Glovekeep birinin uygulamadan çıkmasını engelleyemez. Erişilebilirlik ayarlarından Denetimli Erişim’i açın; kontrolde yan düğmeye veya ana ekran düğmesine üç kez basın.',
    appPinning:
      'Glovekeep birinin uygulamadan çıkmasını engelleyemez. Güvenlik ayarlarından uygulama sabitlemeyi açın. Kontrolde son uygulamaları açın, Glovekeep simgesine dokunun ve Sabitle’yi seçin.',
    dismiss: 'Anladım',
  },
};
