export const earCheck = {};
