import type { Strings } from '../../keys';

export const pdf: Strings['pdf'] = {
  title: 'Vista previa del PDF',
  status: {
    printing: 'Creando el PDF…',
    ready: 'El PDF está listo',
    failed: 'No se pudo crear el PDF',
  },
  printFailed: 'Todo lo que escribiste está a salvo. Inténtalo de nuevo.',
  tookTooLong: 'Tardó demasiado. Todo lo que escribiste está a salvo. Inténtalo de nuevo.',
  viewFailed: 'El PDF está listo, pero no se puede mostrar aquí. Aun así puedes compartirlo.',
  size: '%{size} · Tú eliges quién lo recibe',
  share: 'Compartir',
  shareFailed: 'No se pudo abrir el menú para compartir. Inténtalo de nuevo.',
  damagedPhoto: 'Esta foto está dañada y no se puede mostrar.',
};
