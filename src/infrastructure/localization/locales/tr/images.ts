import type { Strings } from '../../keys';

export const images: Strings['images'] = {};
