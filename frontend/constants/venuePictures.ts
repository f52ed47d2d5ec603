import { illustrations } from './illustrations';

/** Microsoft's Fluent Emoji 3D (MIT licence). */
export const venuePictures = {
  basket: illustrations.basket,
  salad: illustrations.greenSalad,
  seedling: illustrations.seedling,
  baguette: require('../assets/places/baguette.webp'),
  beer: require('../assets/places/beer.webp'),
  cake: require('../assets/places/cake.webp'),
  chocolate: require('../assets/places/chocolate.webp'),
  coffee: require('../assets/places/coffee.webp'),
  croissant: require('../assets/places/croissant.webp'),
  curry: require('../assets/places/curry.webp'),
  doughnut: require('../assets/places/doughnut.webp'),
  dumpling: require('../assets/places/dumpling.webp'),
  falafel: require('../assets/places/falafel.webp'),
  fries: require('../assets/places/fries.webp'),
  iceCream: require('../assets/places/iceCream.webp'),
  juice: require('../assets/places/juice.webp'),
  noodles: require('../assets/places/noodles.webp'),
  pancakes: require('../assets/places/pancakes.webp'),
  plate: require('../assets/places/plate.webp'),
  riceBall: require('../assets/places/riceBall.webp'),
  shoppingBags: require('../assets/places/shoppingBags.webp'),
  taco: require('../assets/places/taco.webp'),
  takeaway: require('../assets/places/takeaway.webp'),
  tea: require('../assets/places/tea.webp'),
  tomato: require('../assets/places/tomato.webp'),
} satisfies Record<string, number>;

export type VenuePictureName = keyof typeof venuePictures;
