/** What iOS shows when it asks for a permission. expo-location links Core Motion, so the App Store wants that one too. */
const en = {
  NSCameraUsageDescription:
    'Glovekeep uses the camera to photograph your papers, receipts and accident scenes, and to read barcodes.',
  NSFaceIDUsageDescription: 'Glovekeep uses Face ID to unlock your vault and to confirm that it is you.',
  NSLocationWhenInUseUsageDescription: 'Glovekeep adds your location to an accident report, only when you ask it to.',
  NSPhotoLibraryUsageDescription: 'Glovekeep keeps an encrypted copy of the photos you choose.',
  NSMotionUsageDescription: 'Glovekeep does not read your motion activity and never asks for it.',
};

const de: typeof en = {
  NSCameraUsageDescription:
    'Glovekeep nutzt die Kamera, um deine Papiere, Belege und Unfallorte zu fotografieren und Barcodes zu lesen.',
  NSFaceIDUsageDescription: 'Glovekeep nutzt Face ID, um deinen Tresor zu entsperren und zu prüfen, dass du es bist.',
  NSLocationWhenInUseUsageDescription:
    'Glovekeep fügt deinen Standort nur auf deinen Wunsch einem Unfallbericht hinzu.',
  NSPhotoLibraryUsageDescription: 'Glovekeep speichert eine verschlüsselte Kopie der Fotos, die du auswählst.',
  NSMotionUsageDescription: 'Glovekeep liest deine Bewegungsdaten nicht und fragt nie danach.',
};

const es: typeof en = {
  NSCameraUsageDescription:
    'Glovekeep usa la cámara para fotografiar tus documentos, recibos y lugares de accidente, y para leer códigos de barras.',
  NSFaceIDUsageDescription: 'Glovekeep usa Face ID para desbloquear tu bóveda y confirmar que eres tú.',
  NSLocationWhenInUseUsageDescription:
    'Glovekeep añade tu ubicación a un informe de accidente solo cuando se lo pides.',
  NSPhotoLibraryUsageDescription: 'Glovekeep guarda una copia cifrada de las fotos que eliges.',
  NSMotionUsageDescription: 'Glovekeep no lee tu actividad física y nunca la solicita.',
};

const tr: typeof en = {
  NSCameraUsageDescription:
    'Glovekeep kamerayı belgelerinizi, fişlerinizi ve kaza yerini fotoğraflamak ve barkod okumak için kullanır.',
  NSFaceIDUsageDescription: 'Glovekeep, kasanızın kilidini açmak ve kimliğinizi doğrulamak için Face ID kullanır.',
  NSLocationWhenInUseUsageDescription: 'Glovekeep konumunuzu yalnızca siz istediğinizde kaza raporuna ekler.',
  NSPhotoLibraryUsageDescription: 'Glovekeep, seçtiğiniz fotoğrafların şifreli bir kopyasını saklar.',
  NSMotionUsageDescription: 'Glovekeep hareket verilerinizi okumaz ve bunları hiçbir zaman istemez.',
};

export const USAGE_STRINGS = { en, de, es, tr };
