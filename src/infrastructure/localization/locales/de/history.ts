import type { Strings } from '../../keys';

export const history: Strings['history'] = {};
