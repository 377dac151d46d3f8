import type { Strings } from '../../keys';

export const settings: Strings['settings'] = {};
