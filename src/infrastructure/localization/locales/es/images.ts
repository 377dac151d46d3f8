import type { Strings } from '../../keys';

export const images: Strings['images'] = {
  damaged: 'Esta imagen está dañada y no se puede mostrar.',
};
