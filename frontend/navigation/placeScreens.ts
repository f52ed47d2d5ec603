export const placeScreens = {};

export const placeTabs = {};
