import type { Strings } from '../../keys';

export const vehicles: Strings['vehicles'] = {};
