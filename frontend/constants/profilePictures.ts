/** Apart from the leaf mark, these are Microsoft's Fluent Emoji 3D (MIT licence). */
import { foodThumbnails } from './foodThumbnails';
import { illustrations } from './illustrations';

/** Sorrel's mark, for green backgrounds. */
export const leafMark: number = require('../assets/brand/splash.png');

/** By diet type, activity level and goal. */
export const choicePictures = {
  vegan: require('../assets/profile/broccoli.webp'),
  vegetarian: require('../assets/profile/cheese.webp'),
  sedentary: require('../assets/profile/couch.webp'),
  light: require('../assets/profile/runningShoe.webp'),
  moderate: require('../assets/profile/bicycle.webp'),
  active: require('../assets/profile/fire.webp'),
  lose: require('../assets/profile/feather.webp'),
  keep: illustrations.balanceScale,
  gain: require('../assets/profile/flexedBiceps.webp'),
} satisfies Record<string, number>;

export const allergenPictures = {
  gluten: foodThumbnails.bread,
  soy: foodThumbnails.peas,
  nuts: foodThumbnails.nut,
  peanuts: foodThumbnails.peanuts,
  sesame: foodThumbnails.bagel,
  milk: foodThumbnails.milk,
  eggs: foodThumbnails.egg,
  mustard: foodThumbnails.spice,
  celery: foodThumbnails.greens,
};

export const welcomePictures = {
  avocado: require('../assets/profile/avocado.webp'),
  blueberries: require('../assets/profile/blueberries.webp'),
  broccoli: require('../assets/profile/broccoli.webp'),
  carrot: require('../assets/profile/carrot.webp'),
  tomato: require('../assets/profile/tomato.webp'),
} satisfies Record<string, number>;
