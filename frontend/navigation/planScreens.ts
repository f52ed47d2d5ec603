export const planScreens = {};

export const planTabs = {};
