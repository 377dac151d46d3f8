import type { Strings } from '../../keys';

export const images: Strings['images'] = {
  damaged: 'Dieses Bild ist beschädigt und kann nicht angezeigt werden.',
};
