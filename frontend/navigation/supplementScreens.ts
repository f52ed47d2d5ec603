export const supplementScreens = {};
