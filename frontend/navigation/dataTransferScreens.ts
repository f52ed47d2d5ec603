export const dataTransferScreens = {};
