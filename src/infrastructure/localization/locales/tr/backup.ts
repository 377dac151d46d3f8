import type { Strings } from '../../keys';

export const backup: Strings['backup'] = {};
