export const inputDevice = {};
