export const accidents = {};
