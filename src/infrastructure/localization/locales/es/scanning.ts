import type { Strings } from '../../keys';

export const scanning: Strings['scanning'] = {
  check: 'Revisa los datos',
  use: 'Usar estos datos',
  again: 'Escanear de nuevo',
  absent: 'No se encontró',
  torchOn: 'Encender la luz',
  torchOff: 'Apagar la luz',
  typeInstead: 'Escribirlo a mano',
  camera: {
    denied: {
      title: 'La cámara está desactivada',
      message: 'Para escanear, permite que Glovekeep use la cámara en los ajustes del teléfono.',
    },
    failed: {
      title: 'La cámara no se inició',
      message: 'Puede que otra app la esté usando. Lo que escribiste sigue ahí.',
    },
  },
  license: {
    title: 'Escanear código',
    aim: 'Encuadra el código ancho del reverso de una licencia de EE. UU. o Canadá.',
    otherCode: 'Ese no es el código de una licencia de EE. UU. o Canadá.',
    privacy: 'Solo se usan estos datos. El resto del código no se guarda.',
    name: 'Nombre',
    number: 'Número de licencia',
    issuer: 'Emitida por',
    issuedOn: 'Emisión',
    expiresOn: 'Vence',
  },
  vin: {
    label: 'VIN',
    title: 'Escanear la etiqueta',
    aim: 'Abre la puerta del conductor y encuadra el código de su etiqueta.',
    otherCode: 'Ese código no contiene un VIN. Prueba con el que está junto a los 17 caracteres.',
    where: 'Está en la etiqueta de la puerta del conductor y en el registro.',
    shape: 'Un VIN tiene 17 letras y dígitos, sin I, O ni Q.',
    checkDigit:
      'El dígito de control no coincide; revisa si hay un error. En un vehículo europeo es normal y puedes guardar de todos modos.',
    make: 'Marca',
    year: 'Año',
    suggestion: 'Este número sugiere: %{vehicle}',
    fillIn: 'Completar',
  },
};
