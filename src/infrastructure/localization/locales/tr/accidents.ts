import type { Strings } from '../../keys';

export const accidents: Strings['accidents'] = {};
