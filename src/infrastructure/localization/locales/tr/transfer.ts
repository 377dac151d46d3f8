import type { Strings } from '../../keys';

export const transfer: Strings['transfer'] = {};
