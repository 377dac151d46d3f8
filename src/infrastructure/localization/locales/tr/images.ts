import type { Strings } from '../../keys';

export const images: Strings['images'] = {
  damaged: 'Bu görsel hasarlı olduğu için gösterilemiyor.',
};
