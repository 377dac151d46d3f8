import type { Strings } from '../../keys';

export const pdf: Strings['pdf'] = {};
