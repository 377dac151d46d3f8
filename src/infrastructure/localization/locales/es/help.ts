import type { Strings } from '../../keys';

export const help: Strings['help'] = {};
