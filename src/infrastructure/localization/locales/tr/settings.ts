import type { Strings } from '../../keys';

export const settings: Strings['settings'] = {
  groups: {
    general: 'Genel',
    support: 'Destek',
  },
  lead: {
    title: 'Varsayılan hatırlatma',
    explanation: 'Bundan sonra ekleyeceğiniz belgeler içindir. Diğerlerinin hatırlatıcısı değişmez.',
    option: '%{count} gün önce',
  },
  unit: {
    title: 'Mesafe birimi',
    explanation: 'Bundan sonra ekleyeceğiniz araçlar içindir. Diğerlerinin birimi değişmez.',
  },
  theme: {
    title: 'Tema',
    system: 'Sistem',
    light: 'Açık',
    dark: 'Koyu',
  },
  language: {
    title: 'Dil',
    system: 'Sistem',
  },
  me: {
    title: 'Bilgilerim',
    purpose: 'İsteğe bağlı. Kazadan sonra yazmanız gerekmez.',
    explanation:
      'Her yeni kaza raporu bu bilgilerle başlar, böylece olay yerinde yazmanız gerekmez. Hepsi isteğe bağlıdır.',
    name: 'Ad soyad',
    phone: 'Telefon',
    email: 'E-posta',
    emailInvalid: 'ad@example.com biçimini kullanın veya boş bırakın.',
    address: 'Adres',
    addressHint: 'Siz eklemedikçe raporun PDF’sinde yer almaz.',
  },
  erase: {
    title: 'Tüm verileri sil',
    warningTitle: 'Bu işlem geri alınamaz',
    warning: 'Glovekeep başka hiçbir yerde kopya tutmaz. Bunlara yeniden ihtiyacınız olabilecekse önce yedek alın.',
    word: 'SİL',
    instruction: 'Onaylamak için %{word} yazın',
    goes: {
      title: 'Silinecekler',
      papers: 'Araçlar ve belgeler',
      history: 'Kilometre ve bakım geçmişi',
      reports: 'Kaza raporları ve fotoğraflar',
      rest: 'Hatırlatıcılar, ayarlar ve anahtar',
    },
    stays: 'Başka bir yere kaydettiğiniz veya gönderdiğiniz yedekler ve PDF’ler olduğu yerde kalır.',
    confirm: 'Her şeyi sil',
    prompt: 'Tüm verileri silmek için kimliğinizi doğrulayın',
  },
};
