export const trafficStop = {};
