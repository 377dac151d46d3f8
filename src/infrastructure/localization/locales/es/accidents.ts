import type { Strings } from '../../keys';

export const accidents: Strings['accidents'] = {
  road: {
    dry: 'Seco',
    wet: 'Mojado',
    snow: 'Nieve',
    ice: 'Hielo',
    gravel: 'Grava',
    other: 'Otro',
  },
  condition: {
    drivable: 'Puede circular',
    towed: 'Remolcado',
  },
  maneuver: {
    parked: 'Estacionado o detenido',
    leavingSpace: 'Salía de un espacio o abría una puerta',
    parking: 'Se estaba estacionando',
    leavingLot: 'Salía de un estacionamiento o terreno privado',
    enteringLot: 'Entraba a un estacionamiento o terreno privado',
    enteringRoundabout: 'Entraba a una rotonda',
    onRoundabout: 'Iba por una rotonda',
    hitFromBehind: 'Recibió un golpe por detrás',
    hitVehicleAhead: 'Chocó con el vehículo de adelante',
    otherLane: 'Mismo sentido, otro carril',
    changingLanes: 'Cambiaba de carril',
    overtaking: 'Adelantaba',
    turningRight: 'Giraba a la derecha',
    turningLeft: 'Giraba a la izquierda',
    reversing: 'Iba marcha atrás',
    oncomingLane: 'Iba por el carril contrario',
    fromRight: 'Venía por la derecha',
    ignoredSignal: 'No paró ante una señal o luz roja',
  },
  involvement: {
    myVehicle: 'En mi vehículo',
    otherVehicle: 'En otro vehículo',
    onFoot: 'A pie',
    cycling: 'En bici o patinete',
  },
  category: {
    scene: 'Lugar',
    damage: 'Daños',
  },
  shot: {
    wholeScene: 'Todo el lugar',
    myDamage: 'Mis daños',
    theirDamage: 'Sus daños',
    theirPlate: 'Su matrícula',
    theirInsurance: 'Su tarjeta de seguro',
  },
  status: {
    draft: 'Borrador',
    ready: 'Listo',
    shared: 'Compartido',
  },
};
