import type { Strings } from '../../keys';

export const lock: Strings['lock'] = {};
