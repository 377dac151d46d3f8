import type { Strings } from '../../keys';

export const report: Strings['report'] = {};
