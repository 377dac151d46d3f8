import type { Strings } from '../../keys';

export const maintenance: Strings['maintenance'] = {};
