import type { Strings } from '../../keys';

export const images: Strings['images'] = {
  damaged: 'Esta imagen está dañada y no se puede mostrar.',
  counted: '%{label} · %{number} de %{max}',
  numbered: 'Imagen %{number}',
  ofOwner: '%{owner}: %{image}',
  side: {
    front: 'Frente',
    back: 'Reverso',
  },
  add: {
    image: 'Agregar imagen',
    front: 'Agregar frente',
    back: 'Agregar reverso',
  },
  named: {
    view: 'Ver: %{name}',
    tidy: 'Girar y recortar: %{name}',
    options: 'Reemplazar o quitar: %{name}',
  },
  replace: 'Reemplazar',
  source: {
    camera: 'Cámara',
    cameraHint: 'Para la foto, usa una superficie plana y buena luz.',
    gallery: 'Galería',
    pdf: 'Archivo PDF',
    pdfHint: 'Hasta %{megabytes} MB',
  },
  storing: 'Cifrando…',
  storingSeveral: 'Cifrando la imagen %{number} de %{total}…',
  noRoom: {
    one: 'No había lugar para %{count} imagen, así que se omitió.',
    other: 'No había lugar para %{count} imágenes, así que se omitieron.',
  },
  previous: 'Imagen anterior',
  following: 'Imagen siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  turn: 'Girar',
  look: {
    left: 'Mover a la izquierda',
    right: 'Mover a la derecha',
    up: 'Mover hacia arriba',
    down: 'Mover hacia abajo',
  },
  tidy: {
    title: 'Girar y recortar',
    picture: 'La imagen por recortar',
    edge: 'Borde que se mueve',
    edges: {
      top: 'Arriba',
      bottom: 'Abajo',
      left: 'Izquierda',
      right: 'Derecha',
    },
    trim: 'Recortar',
    extend: 'Ampliar',
    reset: 'Restablecer',
  },
  pdf: {
    numbered: 'PDF %{number}',
    check: 'Revisa el PDF',
    question: '¿Es el documento correcto y se puede leer?',
    use: 'Usar este PDF',
    chooseAnother: 'Elegir otro',
    tooLarge:
      'Ese PDF es demasiado grande. El límite es de %{megabytes} MB. Agrega una captura de la tarjeta en su lugar.',
    notAPdf: 'Ese archivo no es un PDF. Elige un PDF o agrega una imagen.',
    unreadable: 'Este PDF está dañado o tiene contraseña. Usa una copia sin contraseña o una captura.',
    damaged: 'Este PDF está dañado y no se puede mostrar.',
    needsRoom:
      'El almacenamiento está lleno y abrir un PDF requiere algo de espacio. Libera espacio e inténtalo de nuevo.',
  },
};
