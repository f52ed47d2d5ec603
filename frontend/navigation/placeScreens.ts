import { ExploreScreen } from '../screens/places/ExploreScreen';

export const placeScreens = {};

export const placeTabs = { Explore: ExploreScreen };
