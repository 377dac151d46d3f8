import type { Strings } from '../../keys';

export const lock: Strings['lock'] = {
  appName: 'Glovekeep',
  tagline: 'Araç belgeleriniz, bu telefonda şifreli.',
  unlock: 'Kilidi aç',
  prompt: 'Kasanızı açın',
  refused: 'Kasa hâlâ kilitli. Hazır olduğunuzda tekrar deneyin.',
  noScreenLock:
    'Glovekeep’i kullanmak için bir ekran kilidi ayarlayın. PIN, desen veya şifre yeterlidir. Kayıtlarınız yerinde duruyor.',
  noPasscode:
    'Glovekeep’i kullanmak için parola ayarlayın: Ayarlar’da Face ID ve Parola’yı (veya Touch ID ve Parola’yı), ardından Parolayı Aç’ı seçin. Kayıtlarınız yerinde duruyor.',
  continue: 'Devam et',
  emergency: {
    call: 'Acil arama · %{number}',
    noDialler: 'Bu cihaz arama ekranını açamıyor. Herhangi bir telefondan %{number} numarasını arayın.',
  },
  fresh: {
    action: 'Sıfırdan başla',
    title: 'Bu kasa silinsin mi?',
    message: 'Kayıtları ve görselleri bu telefondan kalıcı olarak silinecek ve boş bir kasayla başlayacaksınız.',
    confirm: 'Kasayı sil',
  },
  trouble: {
    noCipher: {
      title: 'Bu sürüm şifreleme yapamıyor',
      message:
        'Glovekeep şifreleme olmadan hiçbir şey kaydetmez. Expo Go’da çalıştırmak yerine tam uygulamayı yükleyin.',
    },
    keyMissing: {
      title: 'Kasanın anahtarı yok',
      message:
        'Anahtar artık bu telefonda olmadığı için kasa açılamıyor. Dosyalara dokunulmadı. Bir yedeği geri yükleyebilir veya sıfırdan başlayabilirsiniz.',
    },
    keyUnreadable: {
      title: 'Anahtar okunamadı',
      message:
        'Telefonun güvenli deposu yanıt vermedi. Kasanıza dokunulmadı. Tekrar deneyin veya telefonu yeniden başlatın.',
    },
    wrongKey: {
      title: 'Anahtar bu kasaya uymuyor',
      message:
        'Kasa başka bir anahtarla oluşturulmuş veya hasarlı. Dosyalara dokunulmadı. Bir yedeği geri yükleyebilir veya sıfırdan başlayabilirsiniz.',
    },
    recordsMissing: {
      title: 'Kasanın kayıtları eksik',
      message:
        'Bu telefonda yalnızca görselleri kaldı ve onlara dokunulmadı. Bir yedeği geri yükleyebilir veya sıfırdan başlayabilirsiniz.',
    },
    tooNew: {
      title: 'Glovekeep’i güncelleyin',
      message:
        'Bu kasa uygulamanın daha yeni bir sürümüyle kaydedilmiş. Kasaya dokunulmadı; güncellemeden sonra açılacak.',
    },
    storageFull: {
      title: 'Depolama alanı dolu',
      message:
        'Glovekeep’in kasayı hazırlamak için biraz yere ihtiyacı var. Hiçbir şey kaybolmadı. Yer açıp tekrar deneyin.',
    },
    unreadable: {
      title: 'Kasa açılamadı',
      message:
        'Telefon depolama alanını okuyamadı. Hiçbir şey değişmedi. Tekrar deneyin veya önce telefonu yeniden başlatın.',
    },
  },
};
