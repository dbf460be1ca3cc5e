export const parentsHome = {};
