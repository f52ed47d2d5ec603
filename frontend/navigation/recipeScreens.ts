export const recipeScreens = {};

export const recipeTabs = {};
