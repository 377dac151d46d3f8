import type { Strings } from '../../keys';

export const history: Strings['history'] = {
  entry: 'Servis geçmişi PDF’i',
  about: 'Alıcı için, fişlerle birlikte',
  title: 'Servis geçmişi',
  preview: 'PDF’i önizle',
  services: {
    one: '%{count} servis',
    other: '%{count} servis',
  },
  include: 'PDF’e eklenecekler',
  parts: {
    receipts: {
      title: 'Fişler',
      about: 'Fiyatları, adınızı veya adresinizi gösterebilirler',
    },
    costs: {
      title: 'Tutarlar',
      about: 'Ödedikleriniz ve toplamı',
    },
    notes: {
      title: 'Notlar',
      about: 'Her servis için yazdıklarınız',
    },
  },
  noPapers: 'Alıcı için bir döküm. Ehliyetiniz, ruhsatınız ve sigortanız asla yer almaz.',
  leftOut: {
    services: {
      one: 'Dosyayı küçük tutmak için %{count} eski servis eklenmedi.',
      other: 'Dosyayı küçük tutmak için %{count} eski servis eklenmedi.',
    },
    receipts: {
      one: 'Dosyayı küçük tutmak için %{count} eski fiş eklenmedi.',
      other: 'Dosyayı küçük tutmak için %{count} eski fiş eklenmedi.',
    },
    damaged: {
      one: '%{count} fiş hasarlı olduğu için gösterilemiyor.',
      other: '%{count} fiş hasarlı olduğu için gösterilemiyor.',
    },
  },
  pdf: {
    plate: 'Plaka',
    vin: 'Şasi no',
    count: 'Kayıtlı servis',
    services: 'Servisler',
    work: 'Yapılan iş',
    total: 'Toplam: %{amount}',
    receiptNumbers: {
      one: 'Fiş %{numbers}',
      other: 'Fiş %{numbers}',
    },
    source:
      '%{date} itibarıyla araç sahibinin kendi kaydıdır. Bir servis veya resmî kurum tarafından doğrulanmamıştır.',
  },
};
