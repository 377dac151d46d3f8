import type { Strings } from '../../keys';

export const documents: Strings['documents'] = {};
