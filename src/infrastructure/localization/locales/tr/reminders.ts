import type { Strings } from '../../keys';

export const reminders: Strings['reminders'] = {};
