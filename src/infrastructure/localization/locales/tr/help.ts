import type { Strings } from '../../keys';

export const help: Strings['help'] = {
  title: 'Yardım',
  crash: {
    title: 'Kazadan sonra',
    safety: 'Durun, dörtlüleri yakın ve yakında güvenli bir yere geçin.',
    injuries: 'Yaralanan veya tehlikede olan varsa önce yardım çağırın.',
    exchange: 'Ad, plaka ve sigorta bilgilerini paylaşın. Kimin kusurlu olduğuna karar vermeniz gerekmez.',
    record:
      'Kazalar sekmesinde bir rapor başlatın. Fotoğraflar ve tanıklar için size yol gösterir, kendiliğinden kaydedilir.',
    insurer: 'Sigortacınıza kısa sürede haber verin ve yerel kuralların polis tutanağı isteyip istemediğine bakın.',
  },
  stop: {
    title: 'Trafik kontrolünde',
    mode: 'Trafik kontrolü yalnızca ehliyetinizi ve bir aracın belgelerini gösterir. Kasanıza dönmek için ekran kilidiniz gerekir.',
  },
  originals: {
    title: 'Asıllarını yanınızda taşıyın',
    disclaimer:
      'Dijital kopyalar kolaylık sağlayan bir yedektir ve yetkililerce kabul edilmeyebilir. Belgelerin asıllarını taşıyın ve yerel kurallara uyun. Yalnızca eklediğiniz belgeler kullanılabilir.',
  },
  privacy: {
    title: 'Telefonunuzda kalanlar',
    encrypted:
      'Kayıtlarınız ve fotoğraflarınız bu telefonda şifrelidir ve ekran kilidinizle açılır. Hatırlatıcılar ad, plaka veya belge numarası göstermez.',
    leaves: 'Siz paylaşmadıkça hiçbir şey telefondan çıkmaz; nereye gideceğini de siz seçersiniz.',
    backup: 'Telefonun kendi yedeği kasayı içermez. Telefonunuz kaybolur veya değişirse diye Ayarlar’dan yedek alın.',
  },
  about: {
    title: 'Glovekeep hakkında',
    version: 'Sürüm %{version}',
    promiseTitle: 'Yalnızca sizin',
    promise: 'Hesap, abonelik, reklam ve yükleme yok. Her şey çevrimdışı çalışır.',
    reportsTitle: 'Raporlar kişisel özetlerdir',
    reports: 'Bir kaza raporunu paylaşmak hasar başvurusu yerine geçmez ve resmî polis tutanağı oluşturmaz.',
  },
};
