import type { Strings } from '../../keys';

export const search: Strings['search'] = {};
