import type { Strings } from '../../keys';

export const trafficStop: Strings['trafficStop'] = {};
