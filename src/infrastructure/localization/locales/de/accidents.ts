import type { Strings } from '../../keys';

export const accidents: Strings['accidents'] = {
  road: {
    dry: 'Trocken',
    wet: 'Nass',
    snow: 'Schnee',
    ice: 'Eis',
    gravel: 'Schotter',
    other: 'Sonstiges',
  },
  condition: {
    drivable: 'Fahrbereit',
    towed: 'Abgeschleppt',
  },
  maneuver: {
    parked: 'Parkte oder hielt',
    leavingSpace: 'Parkte aus oder öffnete eine Tür',
    parking: 'Parkte ein',
    leavingLot: 'Verließ einen Parkplatz oder ein Grundstück',
    enteringLot: 'Fuhr auf einen Parkplatz oder ein Grundstück',
    enteringRoundabout: 'Fuhr in einen Kreisverkehr',
    onRoundabout: 'War im Kreisverkehr',
    hitFromBehind: 'Wurde von hinten getroffen',
    hitVehicleAhead: 'Fuhr auf das vordere Fahrzeug auf',
    otherLane: 'Gleiche Richtung, andere Spur',
    changingLanes: 'Wechselte die Spur',
    overtaking: 'Überholte',
    turningRight: 'Bog rechts ab',
    turningLeft: 'Bog links ab',
    reversing: 'Fuhr rückwärts',
    oncomingLane: 'War auf der Gegenfahrbahn',
    fromRight: 'Kam von rechts',
    ignoredSignal: 'Hielt nicht an Schild oder roter Ampel',
  },
  involvement: {
    myVehicle: 'In meinem Fahrzeug',
    otherVehicle: 'In einem anderen Fahrzeug',
    onFoot: 'Zu Fuß',
    cycling: 'Auf Rad oder Roller',
  },
  category: {
    scene: 'Unfallort',
    damage: 'Schaden',
  },
  shot: {
    wholeScene: 'Übersicht',
    myDamage: 'Mein Schaden',
    theirDamage: 'Fremder Schaden',
    theirPlate: 'Fremdes Kennzeichen',
    theirInsurance: 'Fremde Versicherungskarte',
  },
  status: {
    draft: 'Entwurf',
    ready: 'Fertig',
    shared: 'Geteilt',
  },
};
