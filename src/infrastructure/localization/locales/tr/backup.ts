import type { Strings } from '../../keys';

export const backup: Strings['backup'] = {
  group: 'Yedek',
  start: 'Şimdi yedekle',
  last: 'Son yedek: %{date}',
  never: 'Henüz yedek yok',
  prompt: 'Kasanızı yedekleyin',
  title: 'Kasanızı yedekleyin',
  make: 'Yedek oluştur',
  save: 'Bir klasöre kaydet',
  share: 'Dosyayı paylaş',
  leave:
    'Bir kopya bu telefonun dışında olmalı, yoksa telefonla birlikte kaybolur. Bir bilgisayarda, USB bellekte veya bulutta saklayın.',
  shared:
    'Glovekeep paylaşılan dosyanın ulaşıp ulaşmadığını bilemez, lütfen kontrol edin. Yalnızca bir klasöre kaydedilen kopya doğrulanır ve son yedeğiniz sayılır.',
  stayOpen: 'İşlem bitene kadar Glovekeep’i açık tutun.',
  damagedImages: {
    one: '%{count} görsel kasada zaten hasarlıydı, bu yüzden bu yedekte yok. Geri kalan her şey eksiksiz.',
    other: '%{count} görsel kasada zaten hasarlıydı, bu yüzden bu yedekte yok. Geri kalan her şey eksiksiz.',
  },
  saved: {
    title: 'Yedek kaydedildi',
    message: 'Klasörünüzdeki kopya denetlendi ve parolanızla açılıyor.',
  },
  steps: {
    choose: 'Bir parola seçin',
    encrypt: 'Şifreleme ve denetim',
    keep: 'Güvenli bir yere koyun',
    file: 'Dosyayı bulun',
    unlock: 'Parolasını girin',
    review: 'İçeriğini kontrol edin',
  },
  stage: {
    writing: 'Kasanız şifreleniyor…',
    checking: 'Dosya denetleniyor…',
    saving: 'Kopya kaydediliyor ve denetleniyor…',
    opening: 'Yedek açılıyor…',
    restoring: 'Kasanız geri yükleniyor…',
  },
  counts: {
    vehicles: {
      one: 'Araç',
      other: 'Araç',
    },
    documents: {
      one: 'Belge',
      other: 'Belge',
    },
    services: {
      one: 'Bakım',
      other: 'Bakım',
    },
    readings: {
      one: 'Sayaç kaydı',
      other: 'Sayaç kaydı',
    },
    reports: {
      one: 'Rapor',
      other: 'Rapor',
    },
    images: {
      one: 'Görsel',
      other: 'Görsel',
    },
  },
  passphrase: {
    label: 'Parola',
    again: 'Tekrar yazın',
    hint: 'En az %{count} karakter. Birkaç ilgisiz sözcük iyi olur.',
    suggest: 'Güçlü bir parola öner',
    show: 'Yazdığımı göster',
    hide: 'Yazdığımı gizle',
    warningTitle: 'Parola kurtarılamaz',
    warning: 'Parola olmadan yedeği kimse açamaz, siz bile. Parolayı bu telefonun dışında bir yere yazın.',
    tooShort: 'En az %{count} karakter kullanın.',
    outerSpace: 'Baştaki veya sondaki boşluğu silin. Sonradan kolayca gözden kaçar.',
    unusable: "Görünmez karakter içermeyen ve x'…' biçiminde olmayan başka bir parola seçin.",
    different: 'İkisi eşleşmiyor.',
    missing: 'Yedeğin parolasını girin.',
    suggested: '%{passphrase} parolasını not edin ve aşağıya tekrar yazın.',
  },
  stop: {
    title: 'Yedekleme durdurulsun mu?',
    message: 'Henüz bir kopya kaydedilmedi.',
    confirm: 'Yedeklemeyi durdur',
    cancel: 'Devam et',
  },
  nudge: {
    first: {
      title: 'Kasanız yalnızca bu telefonda',
      message: 'Telefon kaybolursa şifreli bir yedek her şeyi geri getirir.',
    },
    again: {
      title: 'Yeni bir yedek zamanı',
      message: 'Son yedek en az altı aylık. O zamandan beri ekledikleriniz yalnızca bu telefonda.',
    },
  },
  restore: {
    title: 'Yedeği geri yükle',
    subtitle: 'Bir .glovekeep dosyasından',
    findTitle: 'Kasanızı geri getirin',
    find: 'Adı .glovekeep ile biten dosyayı seçin. Hiçbir şey değişmeden önce içeriğini göreceksiniz.',
    pick: 'Dosya seç',
    pickAgain: 'Başka bir dosya seç',
    passphraseHint: 'Bu yedeği oluştururken seçtiğiniz parola.',
    open: 'Yedeği aç',
    confirm: 'Bu yedeği geri yükle',
    stopped: 'Geri yükleme durduruldu. Kasanız olduğu gibi duruyor.',
  },
  restored: {
    title: 'Kasanız geri geldi',
    message: 'Yedekteki her şey denetlendi ve yeni bir anahtarla şifrelenerek bu telefona alındı.',
  },
  replace: {
    warning: 'Geri yükleme bu telefondaki kasanın yerini alır. İkisi birleştirilmez.',
    title: 'Bu telefondaki kasa değiştirilsin mi?',
    message: 'Kasada olup yedekte olmayan her şey kalıcı olarak silinir.',
    confirm: 'Kasayı değiştir',
    prompt: 'Kasanızı yedekle değiştirin',
  },
  unfinished: {
    locked: 'Glovekeep işlem bitmeden kilitlendi. Kasanız olduğu gibi duruyor.',
    backup: {
      title: 'Yedekleme tamamlanmadı',
      closed:
        'Glovekeep, bir kopya kaydedilip denetlenmeden kapandı. Kasanız olduğu gibi duruyor. Lütfen yeniden yedekleyin.',
    },
    restore: {
      title: 'Geri yükleme tamamlanmadı',
      closed: 'Glovekeep işlem bitmeden kapandı. Kasanız olduğu gibi duruyor. Lütfen yeniden geri yükleyin.',
    },
  },
  problems: {
    wrongPassphrase:
      'Bu parola dosyayı açmıyor. Büyük harfleri ve boşlukları kontrol edin. Doğruysa dosya hasarlı veya bir Glovekeep yedeği değil.',
    notABackup: 'Bu dosya bir Glovekeep yedeği değil. Adı .glovekeep ile biten bir dosya seçin.',
    damaged:
      'Bu yedek eksik veya hasarlı. Telefona yeniden kopyalayın ya da başka birini seçin. Kasanız olduğu gibi duruyor.',
    invalid:
      'Bu yedek Glovekeep dışında değiştirilmiş ve bazı kayıtları kullanılamıyor. Başka birini seçin. Kasanız olduğu gibi duruyor.',
    tooNew: 'Bu yedek Glovekeep’in daha yeni bir sürümüyle oluşturulmuş. Uygulamayı güncelleyip yeniden deneyin.',
    tooLarge:
      'Bu, bir yedeğin alabileceğinden fazla. Sınırlar %{gigabytes} GB, %{count} kayıt ve görsel başına %{megabytes} MB.',
    notVerified: 'Yeni yedek denetimi geçemedi ve silindi. Kasanız olduğu gibi duruyor. Lütfen yeniden deneyin.',
    notSaved:
      'Bu klasöre eksiksiz bir kopya yazılamadı, bu yüzden orada kopya bırakılmadı. Yeniden deneyin veya başka bir klasör seçin.',
    noRoom: 'Kopyayı kaydedip denetlemek için yeterli yer yok. Yer açın veya başka bir klasör seçin.',
    badCopyLeft: 'Bu klasördeki kopya denetimi geçemedi ve kaldırılamadı. Onu oradan silin ve başka bir klasör seçin.',
    dateNotNoted: 'Yedek güvende, ancak Glovekeep tarihini kaydedemedi. Telefonun depolama alanı dolu olabilir.',
  },
};
