import type { Strings } from '../../keys';

export const shell: Strings['shell'] = {};
