import type { Strings } from '../../keys';

export const diagrams: Strings['diagrams'] = {};
