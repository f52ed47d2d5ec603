export const communityScreens = {};

export const communityTabs = {};
