import type { Strings } from '../../keys';

export const common: Strings['common'] = {};
