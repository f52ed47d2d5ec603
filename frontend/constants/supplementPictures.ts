import { illustrations } from './illustrations';

/** Microsoft's Fluent Emoji 3D (MIT licence), by supplement kind. */
export const supplementPictures = {
  b12: illustrations.pill,
  vitamin_d: require('../assets/supplements/sun.webp'),
  iodine: require('../assets/supplements/salt.webp'),
  algae_oil: require('../assets/supplements/wave.webp'),
  iron: require('../assets/supplements/bloodDrop.webp'),
  multivitamin: require('../assets/supplements/rainbow.webp'),
  other: require('../assets/supplements/jar.webp'),
} satisfies Record<string, number>;
