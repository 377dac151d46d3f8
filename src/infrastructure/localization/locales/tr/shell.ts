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
    trafficStopHint: 'Belgelerinizi salt okunur gösterin',
    report: 'Kaza kaydı oluştur',
    reportHint: 'Beş adımda',
    documentHint: 'Kamera, galeri veya dosya',
    vehicleHint: 'Ruhsatı ve sigortası için',
    mileage: 'Sayaç kaydı ekle',
    mileageHint: 'Bugünkü sayaç değeri',
    lastMileage: 'Son kayıt: %{distance}',
    needsVehicle: 'Önce bir araç ekleyin',
  },
  discard: {
    title: 'Değişiklikler silinsin mi?',
    message: 'Buraya girdikleriniz henüz kaydedilmedi.',
    confirm: 'Kaydetmeden çık',
    cancel: 'Düzenlemeye devam et',
  },
};
