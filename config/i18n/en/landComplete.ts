export const landComplete = {};
