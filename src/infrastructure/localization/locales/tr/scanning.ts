import type { Strings } from '../../keys';

export const scanning: Strings['scanning'] = {};
