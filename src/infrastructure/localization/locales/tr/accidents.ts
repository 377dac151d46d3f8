import type { Strings } from '../../keys';

export const accidents: Strings['accidents'] = {
  road: {
    dry: 'Kuru',
    wet: 'Islak',
    snow: 'Karlı',
    ice: 'Buzlu',
    gravel: 'Mıcırlı',
    other: 'Diğer',
  },
  condition: {
    drivable: 'Sürülebilir',
    towed: 'Çekildi',
  },
  maneuver: {
    parked: 'Park halinde veya duruyordu',
    leavingSpace: 'Park yerinden çıkıyor veya kapı açıyordu',
    parking: 'Park ediyordu',
    leavingLot: 'Otoparktan veya özel alandan çıkıyordu',
    enteringLot: 'Otoparka veya özel alana giriyordu',
    enteringRoundabout: 'Dönel kavşağa giriyordu',
    onRoundabout: 'Dönel kavşaktaydı',
    hitFromBehind: 'Arkadan darbe aldı',
    hitVehicleAhead: 'Öndeki araca çarptı',
    otherLane: 'Aynı yönde, başka şeritteydi',
    changingLanes: 'Şerit değiştiriyordu',
    overtaking: 'Solluyordu',
    turningRight: 'Sağa dönüyordu',
    turningLeft: 'Sola dönüyordu',
    reversing: 'Geri gidiyordu',
    oncomingLane: 'Karşı şeritteydi',
    fromRight: 'Sağdan geliyordu',
    ignoredSignal: 'Levhada veya kırmızı ışıkta durmadı',
  },
  involvement: {
    myVehicle: 'Benim aracımda',
    otherVehicle: 'Başka bir araçta',
    onFoot: 'Yaya',
    cycling: 'Bisiklet veya skuterde',
  },
  category: {
    scene: 'Olay yeri',
    damage: 'Hasar',
  },
  shot: {
    wholeScene: 'Genel görünüm',
    myDamage: 'Benim hasarım',
    theirDamage: 'Karşı tarafın hasarı',
    theirPlate: 'Karşı tarafın plakası',
    theirInsurance: 'Karşı tarafın poliçesi',
  },
  status: {
    draft: 'Taslak',
    ready: 'Hazır',
    shared: 'Paylaşıldı',
  },
};
